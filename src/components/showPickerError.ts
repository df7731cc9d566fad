import { openSettings } from 'expo-linking';

import { CameraPermissionError } from '@/services/mediaPicker';

import { showToast } from './toast';

export function showPickerError(error: unknown): void {
  if (!(error instanceof CameraPermissionError)) {
    showToast({
      icon: 'alert-circle-outline',
      message: "Couldn't open that file. Try another one.",
    });
    return;
  }
  showToast({
    icon: 'camera-outline',
    message: "Dogear isn't allowed to use the camera.",
    action: { label: 'Open Settings', onPress: () => void openSettings() },
  });
}
