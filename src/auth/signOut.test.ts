import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { fetchPosition } from '@/api/position';
import { saveDraft } from '@/storage/drafts';
import { getSettingsStore, updateSettings } from '@/storage/settings';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { restartApp, signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { addAccount, getAccounts, updateAccount } from './accounts';
import { revokePendingSessions } from './sessionRevocation';
import { signOut } from './signOut';
import { readTokens } from './tokens';

const { did } = TEST_ACCOUNT;
const OTHER_DID = 'did:plc:other';
const RENEWED_SESSION = { accessJwt: 'access-2', refreshJwt: 'refresh-2', account: TEST_ACCOUNT };

let backend, services, scope, draftFileNames;

beforeEach(async () => {
  draftFileNames = new Set();
  ({ backend, services, scope } = await signInTestAccount({
    fileSystem: { getCacheUri: (path) => path, deleteDirectory: jest.fn() },
    draftFiles: {
      listFileNames: async () => [...draftFileNames],
      deleteFile: async (fileName) => void draftFileNames.delete(fileName),
    },
  }));
});

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('did:'));
}

function saveDraftWithFile(accountDid, fileName) {
  draftFileNames.add(fileName);
  return saveDraft({ id: fileName, accountDid, posts: [{ media: [{ fileName }] }] });
}

it("deletes the account's drafts and files, and keeps another account's", async () => {
  addAccount({ ...TEST_ACCOUNT, did: OTHER_DID });
  await saveDraftWithFile(did, 'own.jpeg');
  await saveDraftWithFile(OTHER_DID, 'other.jpeg');

  await signOut(services, did);

  expect(await listAccountKeys()).toEqual([`${OTHER_DID}/drafts`]);
  expect([...draftFileNames]).toEqual(['other.jpeg']);
});

it('activates an account that has a session', async () => {
  addAccount({ ...TEST_ACCOUNT, did: 'did:plc:revoked' });
  updateAccount('did:plc:revoked', { isSessionRevoked: true });
  addAccount({ ...TEST_ACCOUNT, did: OTHER_DID });

  await signOut(services, did);

  expect(getAccounts().filter(({ isActive }) => isActive)).toMatchObject([{ did: OTHER_DID }]);
});

it('discards a late write, also for the next sign-in', async () => {
  await signOut(services, did);

  updateSettings(did, { textScale: 1.5 });
  addAccount(TEST_ACCOUNT);

  expect(await listAccountKeys()).toEqual([]);
  expect(getSettingsStore(did).getState().textScale).toBe(1);
});

it('stores data again after the next sign-in', async () => {
  await signOut(services, did);

  addAccount(TEST_ACCOUNT);
  updateSettings(did, { textScale: 1.5 });

  expect(await listAccountKeys()).toEqual([`${did}/settings`]);
});

it('does not store the tokens of a refresh that was in flight', async () => {
  backend.setHandler('GET /position/following', () =>
    buildErrorResponse(401, 'ACCESS_TOKEN_INVALID'),
  );
  backend.setHandler('POST /session/refresh', async () => {
    await signOut(services, did);
    return RENEWED_SESSION;
  });

  await expect(fetchPosition(scope.api)).rejects.toThrow();

  expect(await readTokens(services.secureStorage, did)).toBeNull();
});

it('revokes a session whose access token has expired', async () => {
  backend.setHandler('POST /session/refresh', () => RENEWED_SESSION);
  backend.setHandler('DELETE /session', ({ accessToken }) =>
    accessToken === 'access-1' ? buildErrorResponse(401, 'ACCESS_TOKEN_INVALID') : undefined,
  );

  await signOut(services, did);

  await waitFor(() =>
    expect(backend.getRequests('DELETE /session').at(-1)?.accessToken).toBe('access-2'),
  );
});

it('revokes the session of an offline sign-out once, after a restart', async () => {
  await signOut(services, did);
  await waitFor(() => expect(backend.getRequests('DELETE /session')).toHaveLength(1));
  await restartApp();
  const handleRevocation = jest.fn();
  backend.setHandler('DELETE /session', handleRevocation);

  await revokePendingSessions(services);
  await revokePendingSessions(services);

  expect(handleRevocation.mock.calls).toMatchObject([[{ accessToken: 'access-1' }]]);
});
