import type { Tokens } from '@/api/client';
import type { SecureStorage } from '@/services/secureStorage';
import { memoizeByAccount } from '@/storage/instanceCache';

/** Spares each request a read of the keychain. */
const getTokenCache = memoizeByAccount((): { tokens?: Tokens } => ({}));

function buildTokenKey(did: string, name: keyof Tokens): string {
  return `${name}.${did}`;
}

export async function readTokens(storage: SecureStorage, did: string): Promise<Tokens | null> {
  const cache = getTokenCache(did);
  if (cache.tokens) return cache.tokens;

  const [accessJwt, refreshJwt] = await Promise.all([
    storage.getItem(buildTokenKey(did, 'accessJwt')),
    storage.getItem(buildTokenKey(did, 'refreshJwt')),
  ]);
  if (!accessJwt || !refreshJwt) return null;
  cache.tokens ??= { accessJwt, refreshJwt };
  return cache.tokens;
}

export async function writeTokens(
  storage: SecureStorage,
  did: string,
  { accessJwt, refreshJwt }: Tokens,
): Promise<void> {
  getTokenCache(did).tokens = { accessJwt, refreshJwt };
  // The refresh token goes first: with it, an interrupted write only costs another refresh.
  await storage.setItem(buildTokenKey(did, 'refreshJwt'), refreshJwt);
  await storage.setItem(buildTokenKey(did, 'accessJwt'), accessJwt);
}
