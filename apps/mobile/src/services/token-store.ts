import * as v from 'valibot';

const credentialsSchema = v.object({
  token: v.string(),
  user: v.object({ id: v.string(), email: v.string() }),
});

/** Stored as one value, so that a token is never paired with another account's database. */
export type Credentials = v.InferOutput<typeof credentialsSchema>;

export interface TokenStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** Null when storedText is missing or corrupt. */
export function parseCredentials(storedText: string | null): Credentials | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), credentialsSchema), storedText);
  return result.success ? result.output : null;
}
