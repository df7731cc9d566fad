import type { Tokens } from '@/api/client';
import type { SecureStorage } from '@/services/secureStorage';
import { memoizeByAccount } from '@/storage/instanceCache';

/** Spares each request a read of the keychain. */
const getTokenCache = memoizeByAccount((): { tokens?: Tokens } => ({}));

/** `owner` is the DID of an account, or the id of a pending revocation. */
function buildTokenKey(owner: string, name: keyof Tokens): string {
  return `${name}.${owner}`;
}

export async function readTokens(storage: SecureStorage, owner: string): Promise<Tokens | null> {
  const cache = getTokenCache(owner);
  if (cache.tokens) return cache.tokens;

  const [accessJwt, refreshJwt] = await Promise.all([
    storage.getItem(buildTokenKey(owner, 'accessJwt')),
    storage.getItem(buildTokenKey(owner, 'refreshJwt')),
  ]);
  if (!accessJwt || !refreshJwt) return null;
  cache.tokens ??= { accessJwt, refreshJwt };
  return cache.tokens;
}

export async function writeTokens(
  storage: SecureStorage,
  owner: string,
  { accessJwt, refreshJwt }: Tokens,
): Promise<void> {
  getTokenCache(owner).tokens = { accessJwt, refreshJwt };
  // The refresh token goes first: with it, an interrupted write only costs another refresh.
  await storage.setItem(buildTokenKey(owner, 'refreshJwt'), refreshJwt);
  await storage.setItem(buildTokenKey(owner, 'accessJwt'), accessJwt);
}

export async function deleteTokens(storage: SecureStorage, owner: string): Promise<void> {
  await storage.removeItem(buildTokenKey(owner, 'refreshJwt'));
  await storage.removeItem(buildTokenKey(owner, 'accessJwt'));
  getTokenCache(owner).tokens = undefined;
}
