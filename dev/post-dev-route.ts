import * as v from 'valibot';

const REQUEST_TIMEOUT_MS = 60_000;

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
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** A real one-time code, without the e-mail and the rate limits. */
export async function issueSignInCode(apiUrl: string, email: string, locale: string): Promise<string> {
  const response = await postDevRoute(apiUrl, '/dev/sign-in-codes', { email, locale });
  return v.parse(v.object({ code: v.string() }), response).code;
}

/** The path of a sign-in link with a fresh code. */
export async function createSignInPath(apiUrl: string, email: string, locale: string): Promise<string> {
  const code = await issueSignInCode(apiUrl, email, locale);
  return `/open/sign-in#email=${encodeURIComponent(email)}&code=${code}`;
}
