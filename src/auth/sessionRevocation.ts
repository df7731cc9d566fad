import { z } from 'zod';

import { isTransientError } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import type { DeviceServices } from '@/services/DeviceServices';
import type { SecureStorage } from '@/services/secureStorage';
import { memoizeByDevice } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';
import { createUuid } from '@/utils/uuid';

import { deleteTokens, readTokens, writeTokens } from './tokens';

/**
 * The signed-out sessions that the backend has not ended yet, and for which it still sends alerts.
 * Each id owns the session's tokens in the secure store.
 */
const getRevocationStore = memoizeByDevice(() =>
  createPersistedStore({
    key: 'pendingRevocations',
    schema: z.object({ ids: z.array(z.string()) }),
    initialState: { ids: [] },
  }),
);

/** Moves the tokens of the account `did` to a pending revocation. */
export async function queueRevocation(storage: SecureStorage, did: string): Promise<void> {
  const tokens = await readTokens(storage, did);
  if (tokens) {
    const id = createUuid();
    await writeTokens(storage, id, tokens);
    getRevocationStore().setState(({ ids }) => ({ ids: [...ids, id] }));
  }
  await deleteTokens(storage, did);
}

async function revokeSession(
  { backend, secureStorage }: DeviceServices,
  id: string,
): Promise<void> {
  const api = createApiClient({
    backend,
    readTokens: () => readTokens(secureStorage, id),
    onSessionRefreshed: (session) => writeTokens(secureStorage, id, session),
    onSessionRevoked: () => undefined,
  });
  try {
    await api.request({ method: 'DELETE', path: '/session', schema: z.void() });
  } catch (error) {
    if (isTransientError(error)) return;
  }
  await deleteTokens(secureStorage, id);
  getRevocationStore().setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
}

/** A session that cannot be revoked now stays pending for the next call. */
export async function revokePendingSessions(services: DeviceServices): Promise<void> {
  const { ids } = getRevocationStore().getState();
  await Promise.allSettled(ids.map((id) => revokeSession(services, id)));
}
