import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { z } from 'zod';

import type { NetworkTokens } from '../../network/network-session.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

const networkTokensSchema = z.object({ accessJwt: z.string(), refreshJwt: z.string() });

/** Each session has its own key, so a ciphertext is useless in another row. */
function deriveKey(sessionId: string, secret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, sessionId, 'network-tokens', KEY_BYTES));
}

/** Returns the IV, the ciphertext and the authentication tag, concatenated. */
export function encryptTokens(tokens: NetworkTokens, sessionId: string, secret: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(sessionId, secret), iv);
  const ciphertext = [cipher.update(JSON.stringify(tokens)), cipher.final()];
  return Buffer.concat([iv, ...ciphertext, cipher.getAuthTag()]);
}

/** Returns undefined when `encrypted` was written with another secret or altered. */
export function decryptTokens(
  encrypted: Buffer,
  sessionId: string,
  secret: string,
): NetworkTokens | undefined {
  const iv = encrypted.subarray(0, IV_BYTES);
  const ciphertext = encrypted.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(sessionId, secret), iv);
  decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
  try {
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return networkTokensSchema.parse(JSON.parse(plaintext.toString()));
  } catch {
    return undefined;
  }
}
