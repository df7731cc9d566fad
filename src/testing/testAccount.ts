import { activateAccount, addAccount } from '@/auth/accounts';
import { getAccountScope } from '@/auth/AccountScope';
import { writeTokens } from '@/auth/tokens';
import type { DeviceServices } from '@/services/DeviceServices';
import { loadDeviceStorage } from '@/storage/deviceStorage';
import { clearInstances } from '@/storage/instanceCache';

import { FakeBackend } from './FakeBackend';

export const TEST_ACCOUNT = {
  did: 'did:plc:reader',
  handle: 'robin.test',
  displayName: 'Robin Vale',
  serviceUrl: 'https://pds.example.com',
  hasChatAccess: true,
};

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** Signs in `TEST_ACCOUNT`. `serviceOverrides` holds the device services that the test uses. */
export async function signInTestAccount(serviceOverrides: Partial<DeviceServices> = {}) {
  const backend = new FakeBackend();
  const services = { backend, secureStorage: createFakeSecureStorage(), ...serviceOverrides };
  await writeTokens(services.secureStorage, TEST_ACCOUNT.did, {
    accessJwt: 'access-1',
    refreshJwt: 'refresh-1',
  });
  addAccount(TEST_ACCOUNT);
  activateAccount(TEST_ACCOUNT.did);
  return { backend, services, scope: getAccountScope(services, TEST_ACCOUNT.did) };
}

/** Discards everything that the app holds in memory, as killing it does. */
export async function restartApp() {
  clearInstances();
  await loadDeviceStorage();
}
