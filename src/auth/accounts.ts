import { z } from 'zod';
import { useStore } from 'zustand';

import type { SessionAccount } from '@/api/generated/types.gen';
import { zSessionAccount } from '@/api/generated/zod.gen';
import { buildLenientListSchema } from '@/storage/buildLenientListSchema';
import { allowAccountWrites } from '@/storage/deviceStorage';
import { clearInstances, memoizeByDevice } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

const accountSchema = zSessionAccount.extend({
  isActive: z.boolean(),
  addedAt: z.string(),
  isSessionRevoked: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

const getAccountsStore = memoizeByDevice(() =>
  createPersistedStore({
    key: 'accounts',
    schema: z.object({ accounts: buildLenientListSchema(accountSchema) }),
    initialState: { accounts: [] },
  }),
);

export function getAccounts(): Account[] {
  return getAccountsStore().getState().accounts;
}

function setAccounts(accounts: Account[]): void {
  getAccountsStore().setState({ accounts });
}

export function useAccounts(): Account[] {
  return useStore(getAccountsStore(), (state) => state.accounts);
}

export function useActiveDid(): string | undefined {
  return useStore(
    getAccountsStore(),
    (state) => state.accounts.find(({ isActive }) => isActive)?.did,
  );
}

export function updateAccount(did: string, changes: Partial<Account>): void {
  setAccounts(
    getAccounts().map((account) => (account.did === did ? { ...account, ...changes } : account)),
  );
}

/** Adds the account, or renews it if it is already listed. Does not activate it. */
export function addAccount(account: SessionAccount): void {
  if (getAccounts().some(({ did }) => did === account.did)) {
    updateAccount(account.did, { ...account, isSessionRevoked: false });
    return;
  }
  // Work that outlived an earlier sign-out may have created instances again.
  clearInstances(account.did);
  allowAccountWrites(account.did);
  const addedAt = new Date().toISOString();
  setAccounts([
    ...getAccounts(),
    { ...account, addedAt, isActive: false, isSessionRevoked: false },
  ]);
}

export function activateAccount(did: string): void {
  setAccounts(getAccounts().map((account) => ({ ...account, isActive: account.did === did })));
}

/** If `did` was active, another account takes over: one with a session, if there is one. */
export function removeAccount(did: string): void {
  const accounts = getAccounts().filter((account) => account.did !== did);
  const activeAccount =
    accounts.find(({ isActive }) => isActive) ??
    accounts.find(({ isSessionRevoked }) => !isSessionRevoked) ??
    accounts[0];
  setAccounts(accounts.map((account) => ({ ...account, isActive: account === activeAccount })));
}
