import { openSettings } from 'expo-linking';

import { CameraPermissionError } from '@/services/mediaPicker';

import { showFailureToast, showToast } from './toast';

export function showPickerError(error: unknown): void {
  if (!(error instanceof CameraPermissionError)) {
    showFailureToast("Couldn't open that file. Try another one.");
    return;
  }
  showToast({
    icon: 'camera-outline',
    message: "Dogear isn't allowed to use the camera.",
    action: { label: 'Open Settings', onPress: () => void openSettings() },
  });
}
