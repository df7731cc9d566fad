import type { NetworkCredentials } from '../../network/network-session.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { cleanTypedInput, normalizeIdentifier } from '../../shared/typed-input.js';
import type { Credentials } from './session.validation.js';

const APP_PASSWORD_PATTERN = /^[a-z\d]{4}(-[a-z\d]{4}){3}$/;
const BARE_USERNAME_PATTERN = /^[a-z\d-]+$/;

function normalizeServiceUrl(address: string): string {
  const url = URL.parse(address.includes('://') ? address : `https://${address}`);
  // An email address parses as a URL with a username, and must not receive the password.
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username) {
    throw new HttpError(400, 'ADDRESS_NOT_ALLOWED', 'serviceUrl is not a server address');
  }
  return url.origin;
}

/** An account password can contain any character, so only an app password is cleaned. */
function normalizePassword(password: string): string {
  const cleanedPassword = cleanTypedInput(password);
  return APP_PASSWORD_PATTERN.test(cleanedPassword) ? cleanedPassword : password;
}

/** Converts what a user typed or pasted into what a hosting server expects. */
export function normalizeCredentials(
  credentials: Credentials,
  defaultServiceUrl: string,
): NetworkCredentials {
  const address = cleanTypedInput(credentials.serviceUrl ?? '');
  const serviceUrl = address ? normalizeServiceUrl(address) : defaultServiceUrl;
  const identifier = normalizeIdentifier(credentials.identifier);
  const isBareUsername = BARE_USERNAME_PATTERN.test(identifier);

  return {
    serviceUrl,
    identifier: isBareUsername ? `${identifier}.${new URL(serviceUrl).hostname}` : identifier,
    password: normalizePassword(credentials.password),
    authFactorToken: cleanTypedInput(credentials.authFactorToken ?? '').toUpperCase() || undefined,
  };
}
