import type { DeviceServices } from '@/services/DeviceServices';
import { removeAccountItems } from '@/storage/deviceStorage';
import { deleteUnusedDraftFiles } from '@/storage/draftsCleanup';
import { deleteExportFiles } from '@/storage/exportFiles';
import { clearInstances } from '@/storage/instanceCache';

import { removeAccount } from './accounts';
import { getAccountScope } from './AccountScope';
import { queueRevocation, revokePendingSessions } from './sessionRevocation';

/**
 * Removes the account from the list synchronously, and resolves once its device data is deleted.
 * It does not wait for the backend, so it also works offline.
 */
export async function signOut(services: DeviceServices, did: string): Promise<void> {
  const { queryClient } = getAccountScope(services, did);
  removeAccount(did);
  queryClient.clear();
  clearInstances(did);

  await Promise.all([removeAccountItems(did), queueRevocation(services.secureStorage, did)]);
  void revokePendingSessions(services);
  await deleteUnusedDraftFiles(services.draftFiles);
  deleteExportFiles(services.fileSystem, did);
}
