import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushRegistration } from '@/api/generated/types.gen';

export interface PushService {
  /** Shows the system's prompt if it still can. Resolves to whether alerts are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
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

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const pushService: PushService = {
  requestPermission,
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  register: async () => ({
    deviceToken: String((await Notifications.getDevicePushTokenAsync()).data),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
  onNotification: subscribeToTaps,
  setBadgeCount: async (count) => {
    await Notifications.setBadgeCountAsync(count);
  },
};
