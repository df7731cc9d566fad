import { useConversations } from './list/useConversations';

/** Counts the accepted chats that have unread messages and are not muted. */
export function useUnreadChatCount(): number {
  const { conversations } = useConversations('accepted', { refetchOnMount: false });
  return conversations.filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted).length;
}
