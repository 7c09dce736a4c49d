/** Narrows a JSON string to its union type. */
export function parseMember<Member extends string>(members: readonly Member[], value: string): Member {
  const member = members.find((candidate) => candidate === value);
  if (member === undefined) throw new Error(`Catalog value "${value}" is not one of: ${members.join(', ')}`);
  return member;
}
