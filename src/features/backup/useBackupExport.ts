import { useNavigation } from 'expo-router';
import { useStore } from 'zustand';

import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { showErrorToast, showFailureToast, showToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';

import { exportBackup, getExportStore } from './backupExport';
import type { ExportState } from './backupExport';

interface BackupExport {
  state: ExportState;
  startExport: () => void;
  shareBackup: (fileUri: string) => void;
}

export function useBackupExport(): BackupExport {
  const scope = useAccountScope();
  const services = useServices();
  const { handle } = useCurrentAccount();
  const navigation = useNavigation();
  const state = useStore(getExportStore(scope.did));

  function shareBackup(uri: string): void {
    services.share.shareFile({ uri, mimeType: 'application/zip' }).catch(showErrorToast);
  }

  /** A user who has left the screen gets a toast, not a share sheet over what they are reading. */
  function reportResult(result: ExportState): void {
    if (navigation.isFocused()) {
      if (result.status === 'completed') shareBackup(result.fileUri);
    } else if (result.status === 'completed') {
      const action = { label: 'Save', onPress: () => shareBackup(result.fileUri) };
      showToast({ message: 'Your backup is ready.', action });
    } else if (result.status === 'failed') {
      showFailureToast("Your backup didn't finish.");
    }
  }

  return {
    state,
    startExport: () => void exportBackup(scope, services, handle).then(reportResult),
    shareBackup,
  };
}
