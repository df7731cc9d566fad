import type { ReactNode } from 'react';

import { AccountGate } from '@/features/accounts/AccountGate';
import { ChatSync } from '@/features/chat/ChatSync';
import { useDraftRecovery } from '@/features/composer/drafts/useDraftRecovery';
import { useAlertTaps } from '@/features/notifications/push/useAlertTaps';
import { usePushRegistrationRefresh } from '@/features/notifications/push/usePushRegistrationRefresh';
import { useLiveUnreadCount } from '@/features/notifications/useLiveUnreadCount';
import { AccountStack } from '@/features/shell/AccountStack';
import { useRealtimeConnection } from '@/realtime/useRealtimeConnection';

export const unstable_settings = { anchor: '(tabs)' };

/** Outlives an account switch, which a tapped alert can cause. */
function AlertListener(): null {
  useAlertTaps();
  return null;
}

/** What runs for the active account on every screen. */
function AccountListeners(): null {
  useDraftRecovery();
  useRealtimeConnection();
  useLiveUnreadCount();
  usePushRegistrationRefresh();
  return null;
}

export default function AccountLayout(): ReactNode {
  return (
    <>
      <AlertListener />
      <AccountGate>
        <AccountStack />
        <AccountListeners />
        <ChatSync />
      </AccountGate>
    </>
  );
}
