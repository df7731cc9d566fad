import type { PushWebhookPayload } from '@/api/generated/types.gen';
import type { PushService } from '@/services/push';
import { getDeviceId } from '@/storage/deviceIdentity';

type FakeAlert = Pick<PushWebhookPayload, 'accountDid' | 'deepLink'>;

/** Scripts the fake from a test or a debugger console, as `globalThis.fakePush`. */
interface FakePushControls {
  isPermissionDenied?: boolean;
  /** Set before launch to start the app as a tap on this alert would. */
  launchAlert?: FakeAlert;
  tapAlert?: (alert: FakeAlert) => void;
}

declare global {
  var fakePush: FakePushControls | undefined;
}

export function createFakePushService(): PushService {
  const listeners = new Set<(data: unknown) => void>();
  const controls: FakePushControls = {
    ...globalThis.fakePush,
    tapAlert: (alert) => listeners.forEach((listener) => listener(alert)),
  };
  globalThis.fakePush = controls;

  return {
    requestPermission: async () => !controls.isPermissionDenied,
    hasPermission: async () => !controls.isPermissionDenied,
    // Acts as a user who allows alerts there.
    openSystemSettings: async () => {
      controls.isPermissionDenied = false;
    },
    register: async () => ({ deviceToken: `fake-${getDeviceId()}`, platform: 'ios' }),
    onNotification: (listener) => {
      if (controls.launchAlert) listener(controls.launchAlert);
      controls.launchAlert = undefined;
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setBadgeCount: async () => undefined,
  };
}
