import { BLUESKY_WEB_URL } from '@/config/urls';

const PROFILE_PATH_SEGMENTS: Partial<Record<string, string>> = {
  'app.bsky.feed.post': 'post',
  'app.bsky.feed.generator': 'feed',
  'app.bsky.graph.list': 'lists',
};

/** Returns the web page of a post, feed, list or starter pack, or else of the record's author. */
export function getWebUrl(atUri: string): string {
  const [actor, collection = '', recordKey] = atUri.replace('at://', '').split('/');
  if (collection === 'app.bsky.graph.starterpack') {
    return `${BLUESKY_WEB_URL}/starter-pack/${actor}/${recordKey}`;
  }

  const profileUrl = `${BLUESKY_WEB_URL}/profile/${actor}`;
  const pathSegment = PROFILE_PATH_SEGMENTS[collection];
  return pathSegment ? `${profileUrl}/${pathSegment}/${recordKey}` : profileUrl;
}
