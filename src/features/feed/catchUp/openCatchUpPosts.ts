import { router } from 'expo-router';

/** A link is named by its index in the digest, because the router decodes escapes in a URL. */
export interface CatchUpPostsParams {
  actorDid?: string;
  linkIndex?: string;
}

export function openCatchUpPosts({ actorDid, linkIndex }: CatchUpPostsParams): void {
  router.push({ pathname: '/catch-up/posts', params: { actorDid, linkIndex } });
}
