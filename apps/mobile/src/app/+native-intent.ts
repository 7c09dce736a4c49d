/** expo-router drops the fragment of a custom-scheme URL, which holds the sign-in code, but keeps that of a path. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^aplomb:\/+open\//, '/open/');
}
