import AsyncStorage from '@react-native-async-storage/async-storage';

/** Half of Android's 6 MB AsyncStorage limit, so that caches never block a draft. */
const MAX_CACHE_CHARACTERS = 3_000_000;
const CACHE_KEY_SEGMENT = '/cache/';

/** A copy of AsyncStorage, least recently written first, which makes reads synchronous. */
const items = new Map<string, string>();

/** Unmounting a screen or a late response can write after its account has signed out. */
const removedDids = new Set<string>();

export function buildAccountKey(did: string, name: string): string {
  return `${did}/${name}`;
}

/** Builds the key of a value that can be fetched again, and may therefore be evicted. */
export function buildCacheKey(did: string, name: string): string {
  return `${did}${CACHE_KEY_SEGMENT}${name}`;
}

/** Must settle before the first `readItem`. */
export async function loadDeviceStorage(): Promise<void> {
  items.clear();
  removedDids.clear();
  const keys = await AsyncStorage.getAllKeys();
  // One read per key, so that an unreadable value costs only that value.
  await Promise.allSettled(
    keys.map(async (key) => {
      const value = await AsyncStorage.getItem(key);
      if (value !== null) items.set(key, value);
    }),
  );
}

export function readItem(key: string): string | undefined {
  return items.get(key);
}

/** Rejects if the device is still full after every cache has been evicted. */
export async function writeItem(key: string, value: string): Promise<void> {
  if ([...removedDids].some((did) => isAccountKey(key, did))) return;
  items.delete(key);
  items.set(key, value);
  try {
    await AsyncStorage.setItem(key, value);
  } catch {
    await evictCaches(0);
    const latestValue = items.get(key);
    if (latestValue !== undefined) await AsyncStorage.setItem(key, latestValue);
  }
  await evictCaches(MAX_CACHE_CHARACTERS);
}

/** Also discards the account's later writes, until `allowAccountWrites`. */
export async function removeAccountItems(did: string): Promise<void> {
  removedDids.add(did);
  await removeItems([...items.keys()].filter((key) => isAccountKey(key, did)));
}

export function allowAccountWrites(did: string): void {
  removedDids.delete(did);
}

function isAccountKey(key: string, did: string): boolean {
  return key.startsWith(buildAccountKey(did, ''));
}

async function evictCaches(maxCharacters: number): Promise<void> {
  const evictedKeys: string[] = [];
  let characterCount = 0;
  for (const [key, value] of [...items].reverse()) {
    if (!key.includes(CACHE_KEY_SEGMENT)) continue;
    characterCount += value.length;
    if (characterCount > maxCharacters) evictedKeys.push(key);
  }
  await removeItems(evictedKeys);
}

async function removeItems(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  keys.forEach((key) => items.delete(key));
  await AsyncStorage.multiRemove(keys);
}
