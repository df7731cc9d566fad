import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode, isTransientError } from '@/api/ApiError';
import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { useIsRealtimeConnected } from '@/realtime/useIsRealtimeConnected';

import { useChatListCache } from './list/useChatListCache';
import { subscribeToChatEvents, syncChat } from './live/chatEvents';

/** Keeps the account's chats current while mounted. Renders nothing. */
export function ChatSync(): null {
  const scope = useAccountScope();
  const { hasChatAccess } = useCurrentAccount();
  const isConnected = useIsRealtimeConnected();

  useEffect(() => subscribeToChatEvents(scope), [scope]);
  // Always stale, so it runs again each time that the socket connects.
  useQuery({
    queryKey: ['chatSync'],
    queryFn: () => syncChat(scope),
    enabled: hasChatAccess && isConnected,
    staleTime: 0,
    retry: (_failureCount, error) => isTransientError(error) && !hasErrorCode(error, 'OFFLINE'),
  });
  useChatListCache('accepted');
  useChatListCache('request');
  return null;
}
