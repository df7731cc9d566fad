import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushRegistration } from '@/api/generated/types.gen';

export interface PushService {
  /** Shows the system's prompt if it still can. Resolves to whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Registers with APNs or FCM. The token can change between launches. */
  register(): Promise<Pick<PushRegistration, 'deviceToken' | 'platform'>>;
  /**
   * Calls `listener` with the data of each alert that the user taps, including one that launched
   * the app. Returns a function that unsubscribes.
   */
  onNotification(listener: (data: unknown) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
}

/** Also the `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'alerts';

/** Without this, an alert that arrives while the app is open is dropped. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function requestPermission(): Promise<boolean> {
  // Android prompts only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data);
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const pushService: PushService = {
  requestPermission,
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  openSystemSettings: () => Linking.openSettings(),
  register: async () => ({
    deviceToken: String((await Notifications.getDevicePushTokenAsync()).data),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
  onNotification: subscribeToTaps,
  setBadgeCount: async (count) => {
    // Android derives its badge from the alerts on display, and a count of 0 dismisses them all.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};
