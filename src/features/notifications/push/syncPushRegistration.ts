import { zPushCategory } from '@/api/generated/zod.gen';
import { deletePushRegistration, putPushRegistration } from '@/api/push';
import type { AccountScope } from '@/auth/AccountScope';
import type { PushService } from '@/services/push';
import { getSettingsStore } from '@/storage/settings';

/** Mutations in this scope run one at a time, so the latest settings reach the backend last. */
export const PUSH_MUTATION_SCOPE = { id: 'pushRegistration' };

/** Makes the backend's registration of this device match the account's settings. */
export async function syncPushRegistration(
  { did, api }: AccountScope,
  push: PushService,
): Promise<void> {
  const { pushPrefs } = getSettingsStore(did).getState();
  const categories = zPushCategory.options.filter((category) => pushPrefs[category]);
  if (categories.length === 0) await deletePushRegistration(api);
  else await putPushRegistration(api, { ...(await push.register()), categories });
}
