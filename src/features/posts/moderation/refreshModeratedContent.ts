import type { AccountScope } from '@/auth/AccountScope';

import { recheckAllItems } from './followingRecheck';

/** The resources whose responses hold moderated posts or people. */
const MODERATED_RESOURCES = [
  'catchUpItems',
  'conversations',
  'feedRecheck',
  'notifications',
  'post',
  'postActivity',
  'profile',
  'profileConnections',
  'profileFeed',
  'savedPosts',
  'search',
  'thread',
];

/** Call after any change of the moderation rules has been stored. */
export function refreshModeratedContent(scope: AccountScope): void {
  void recheckAllItems(scope);
  for (const resource of MODERATED_RESOURCES) {
    void scope.queryClient.invalidateQueries({ queryKey: [resource] });
  }
}
