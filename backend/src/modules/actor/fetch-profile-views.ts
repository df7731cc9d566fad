import type { DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { LENIENT_RESPONSE, selectValidItems } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';

/** The limit of `app.bsky.actor.getProfiles`. */
const BATCH_SIZE = 25;

type ProfileView = app.bsky.actor.defs.ProfileViewDetailed;

/** Deleted and suspended accounts are omitted. */
export async function fetchProfileViews(
  account: AccountContext,
  dids: readonly DidString[],
): Promise<ProfileView[]> {
  const views: ProfileView[] = [];
  for (let index = 0; index < dids.length; index += BATCH_SIZE) {
    const { profiles } = await account.client.call(
      app.bsky.actor.getProfiles,
      { actors: dids.slice(index, index + BATCH_SIZE) },
      LENIENT_RESPONSE,
    );
    views.push(...selectValidItems(app.bsky.actor.defs.profileViewDetailed, profiles));
  }
  return views;
}
