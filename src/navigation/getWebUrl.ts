import { findRecordType, formatWebUrl } from './formatLink';

/** Returns the web page of a post, feed, list or starter pack, or else of the record's author. */
export function getWebUrl(atUri: string): string {
  const [actor = '', collection = '', recordKey = ''] = atUri.replace('at://', '').split('/');
  const type = findRecordType(collection);
  return formatWebUrl(type ? { type, actor, recordKey } : { type: 'profile', actor });
}
