import { useEffect } from 'react';
import { z } from 'zod';

import type { ConversationOpenRequest } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { getRealtimeConnection } from '@/realtime/connection';
import { useIsRealtimeConnected } from '@/realtime/useIsRealtimeConnected';

/** A failure needs no handling: the backend clears the open chat when the socket closes. */
function reportOpenConversation(scope: AccountScope, request: ConversationOpenRequest): void {
  void Promise.allSettled([getRealtimeConnection(scope).request('convo.open', request, z.void())]);
}

/** While `isVisible`, the backend polls at its fastest and sends no alert for this chat. */
export function useReportOpenConversation(convoId: string, isVisible: boolean): void {
  const scope = useAccountScope();
  const isConnected = useIsRealtimeConnected();

  useEffect(() => {
    if (!isVisible || !isConnected) return undefined;
    reportOpenConversation(scope, { convoId });
    return () => reportOpenConversation(scope, {});
  }, [scope, convoId, isVisible, isConnected]);
}
