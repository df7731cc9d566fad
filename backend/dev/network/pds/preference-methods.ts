import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import { authenticateRequest } from '../auth/authenticate.js';
import type { AccessScope } from '../auth/tokens.js';
import type { NetworkState } from '../state/network-state.js';
import { toJsonOutput } from '../xrpc.js';

type Preference = app.bsky.actor.defs.Preferences[number];

const { declaredAgePref, personalDetailsPref } = app.bsky.actor.defs;
const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;

function isReadable(preference: Preference, scope: AccessScope): boolean {
  return scope === 'com.atproto.access' || !personalDetailsPref.isTypeOf(preference);
}

function isWritable(preference: Preference, scope: AccessScope): boolean {
  return isReadable(preference, scope) && !declaredAgePref.isTypeOf(preference);
}

/** Derives `declaredAgePref` from the birth date, when there is one. */
function addDeclaredAge(preferences: Preference[]): Preference[] {
  const birthDate = preferences.find((preference) =>
    personalDetailsPref.isTypeOf(preference),
  )?.birthDate;
  if (!birthDate) return preferences;
  const age = (Date.now() - Date.parse(birthDate)) / YEAR_MS;
  return [
    ...preferences.filter((preference) => !declaredAgePref.isTypeOf(preference)),
    declaredAgePref.build({
      isOverAge13: age >= 13,
      isOverAge16: age >= 16,
      isOverAge18: age >= 18,
    }),
  ];
}

export function registerPreferenceMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.actor.getPreferences, ({ req }) => {
    const { account, scope } = authenticateRequest(state, req);
    const preferences = addDeclaredAge(account.preferences);
    return toJsonOutput({
      preferences: preferences.filter((preference) => isReadable(preference, scope)),
    });
  });

  server.add(app.bsky.actor.putPreferences, ({ req, input }) => {
    const { account, scope } = authenticateRequest(state, req);
    const { preferences } = input.body;
    if (!preferences.every(({ $type }) => $type.startsWith('app.bsky.'))) {
      throw new InvalidRequestError('Some preferences are not in the app.bsky namespace');
    }
    if (!preferences.every((preference) => isReadable(preference, scope))) {
      throw new InvalidRequestError(
        `Do not have authorization to set preferences: ${personalDetailsPref.$type}`,
      );
    }
    account.preferences = [
      ...account.preferences.filter((preference) => !isWritable(preference, scope)),
      ...preferences.filter((preference) => isWritable(preference, scope)),
    ];
  });
}
