import type { AccountContext } from '../../shared/context.js';

/** Runs in module order: the sessions end first, so that no device can write afterwards. */
export async function deleteAccountData({ app, did }: AccountContext): Promise<void> {
  for (const deleteModuleData of app.accountDataDeleters) await deleteModuleData(did, app);
}
