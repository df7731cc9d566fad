import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { zPushWebhookPayload } from '@/api/generated/zod.gen';
import { getAccounts } from '@/auth/accounts';
import { useSwitchAccount } from '@/auth/useSwitchAccount';
import { showFailureToast } from '@/components/toast';
import { getSystemLinkPath } from '@/navigation/getSystemLinkPath';
import { useServices } from '@/services/DeviceServices';

const alertDataSchema = zPushWebhookPayload.pick({ accountDid: true, deepLink: true });

/** Opens the screen of each tapped alert, as the account that it was sent to. */
export function useAlertTaps(): void {
  const { push } = useServices();
  const switchAccount = useSwitchAccount();
  const segments: string[] = useSegments();

  const openAlert = useEffectEvent((data: unknown) => {
    const alert = alertDataSchema.safeParse(data).data;
    const path = alert && getSystemLinkPath(alert.deepLink);
    if (!alert || !path?.startsWith('/')) return;

    const account = getAccounts().find(({ did }) => did === alert.accountDid);
    if (!account) {
      showFailureToast("That alert is for an account that's signed out.");
      return;
    }

    const areTabsCovered = segments.includes('(modal)') || segments.includes('(overlay)');
    if (!account.isActive) switchAccount(account.did);
    if (account.isActive && areTabsCovered) router.dismissTo(path, { withAnchor: true });
    else router.push(path, { withAnchor: true });
  });

  useEffect(() => push.onNotification((data) => openAlert(data)), [push]);
}
