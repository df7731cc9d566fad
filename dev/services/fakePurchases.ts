import { showDialog } from '@/components/dialog';
import type { Entitlement, Purchases, StoreResult } from '@/services/purchases';
import { readItem, writeItem } from '@/storage/deviceStorage';

const STORAGE_KEY = 'fakeEntitlement';

async function getEntitlement(): Promise<Entitlement> {
  return { id: 'supporter', active: readItem(STORAGE_KEY) === 'active' };
}

/** Stands in for the store's payment sheet; the developer chooses the outcome. */
async function showStoreDialog(message: string): Promise<StoreResult> {
  const outcome = await showDialog({
    title: 'Test store',
    message,
    choices: [
      { label: 'Grant Supporter', value: 'active' },
      { label: 'Grant nothing', value: 'inactive', variant: 'secondary' },
      { label: 'Fail', value: 'failed', variant: 'secondary' },
      { label: 'Be unavailable', value: 'unavailable', variant: 'secondary' },
    ],
  });
  if (outcome !== 'active' && outcome !== 'inactive') return { status: outcome ?? 'cancelled' };

  await writeItem(STORAGE_KEY, outcome);
  return { status: 'completed', entitlement: await getEntitlement() };
}

export const fakePurchases: Purchases = {
  getEntitlement,
  purchase: () => showStoreDialog('Choose how this purchase ends. Nothing is charged.'),
  restore: () => showStoreDialog('Choose how this restore ends.'),
};
