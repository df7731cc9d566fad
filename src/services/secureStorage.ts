import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

// The position is written as the device locks, which can require a token refresh.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys allow only letters, digits, `.`, `-` and `_`; a DID also contains `:`. */
function encodeKey(key: string): string {
  return key.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
