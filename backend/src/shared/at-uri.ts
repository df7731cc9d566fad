/** Whether `uri` names a record of `collection`. */
export function isInCollection(uri: string, collection: string): boolean {
  const [, , , uriCollection, recordKey] = uri.split('/');
  return uriCollection === collection && Boolean(recordKey);
}
