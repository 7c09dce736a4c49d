/** Calls a route that only the dev server has, and that openapi.json therefore lacks. */
export async function postDevRoute<Result>(
  apiUrl: string,
  path: `/dev/${string}`,
  body: object,
): Promise<Result> {
  const response = await fetch(apiUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** The path of a sign-in link with a fresh code. */
export async function createSignInPath(apiUrl: string, email: string, locale: string): Promise<string> {
  const { code } = await postDevRoute<{ code: string }>(apiUrl, '/dev/sign-in-codes', { email, locale });
  return `/open/sign-in#email=${encodeURIComponent(email)}&code=${code}`;
}
