import type { DidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import { callLeniently } from '../../network/lenient-call.js';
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
    (actors) => callLeniently(account.client, app.bsky.actor.getProfiles, { params: { actors } }),
    { concurrency: BATCH_CONCURRENCY },
  );
  return responses.flatMap(({ profiles }) => profiles);
}
