import { router } from 'expo-router';
import type { Href } from 'expo-router';

import type { Conversation } from '@/api/generated/types.gen';
import { openProfile } from '@/features/posts/actions/openProfile';
import { navigateBack } from '@/navigation/navigateBack';
import { getConversationRoute } from '@/navigation/routes';

export function getGroupRoute(
  screen: 'group' | 'rename-group' | 'add-members' | 'join-requests',
  convoId: string,
): Href {
  return { pathname: `/messages/${screen}`, params: { convoId } };
}

export function openConversation({ id }: Pick<Conversation, 'id'>): void {
  router.push(getConversationRoute(id));
}

/** For a modal or a sheet, which must close before a screen is pushed inside the tabs. */
export function closeAndOpenConversation(conversation: Pick<Conversation, 'id'>): void {
  navigateBack();
  openConversation(conversation);
}

/** Opens a group's details, or the profile of the other person in a direct chat. */
export function openConversationDetails({ id, group, members: [recipient] }: Conversation): void {
  if (group) router.push(getGroupRoute('group', id));
  else if (recipient) openProfile(recipient.did);
}
