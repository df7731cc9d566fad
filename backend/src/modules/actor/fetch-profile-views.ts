import type { DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import { LENIENT_RESPONSE, selectValidItems } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { splitIntoBatches } from '../../shared/split-into-batches.js';

/** The limit of `app.bsky.actor.getProfiles`. */
const BATCH_SIZE = 25;
const BATCH_CONCURRENCY = 4;

type ProfileView = app.bsky.actor.defs.ProfileViewDetailed;

/** Deleted and suspended accounts are omitted. */
export async function fetchProfileViews(
  account: AccountContext,
  dids: readonly DidString[],
): Promise<ProfileView[]> {
  const responses = await pMap(
    splitIntoBatches(dids, BATCH_SIZE),
    (actors) => account.client.call(app.bsky.actor.getProfiles, { actors }, LENIENT_RESPONSE),
    { concurrency: BATCH_CONCURRENCY },
  );
  return responses.flatMap(({ profiles }) =>
    selectValidItems(app.bsky.actor.defs.profileViewDetailed, profiles),
  );
}
