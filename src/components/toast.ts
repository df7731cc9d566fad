import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';

import type { IconName } from './Icon';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

/** For a failure that has its own `message`. */
export function showFailureToast(message: string): void {
  showToast({ icon: 'alert-circle-outline', message });
}

/** For a thrown `error`, whose code selects the message. */
export function showErrorToast(error: unknown): void {
  const icon = hasErrorCode(error, 'OFFLINE') ? 'cloud-offline-outline' : 'alert-circle-outline';
  showToast({ icon, message: getErrorMessage(error) });
}
