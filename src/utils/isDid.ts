/** `actor` is a handle or a DID. */
export function isDid(actor: string): boolean {
  return actor.startsWith('did:');
}
