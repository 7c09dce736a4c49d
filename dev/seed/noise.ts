/** A pseudo-random number in [0, 1) that depends only on key, so that seeding twice gives the same rows. */
export function getNoise(key: string): number {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  return Math.abs(Math.sin(hash) * 10_000) % 1;
}
