/** Removes what pasting adds (invisible characters, outer spaces) and folds full-width forms. */
export function cleanTypedInput(input: string): string {
  return input
    .normalize('NFKC')
    .replaceAll(/\p{Cf}/gu, '')
    .trim();
}

/** Returns the canonical form of a typed or pasted handle, email address or DID. */
export function normalizeIdentifier(input: string): string {
  return cleanTypedInput(input).replace(/^@/, '').toLowerCase();
}
