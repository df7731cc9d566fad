import type { AtIdentifierString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import type { ActorPage } from '../actor/actor.validation.js';
import { fetchProfileView, throwActorError } from '../actor/fetch-profile-view.js';
import { readActorPage } from '../actor/read-actor-page.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { mapProfile } from './profile.mapper.js';
import type { ConnectionParams, Profile } from './profile.validation.js';

const { getFollowers, getFollows } = app.bsky.graph;

export async function readProfile(
  account: AccountContext,
  actor: AtIdentifierString,
): Promise<Profile> {
  const moderation = await loadModerationContext(account);
  return mapProfile(await fetchProfileView(account, actor), moderation);
}

export function listConnections(
  account: AccountContext,
  { did, type }: ConnectionParams,
  cursor: string | undefined,
): Promise<ActorPage> {
  return readActorPage(account, {
    cursor,
    fetchPage: async (paging) => {
      const params = { actor: did, ...paging };
      if (type === 'followers') {
        const page = await callLeniently(account.client, getFollowers, { params });
        return { items: page.followers, cursor: page.cursor };
      }
      const page = await callLeniently(account.client, getFollows, { params });
      return { items: page.follows, cursor: page.cursor };
    },
  }).catch(throwActorError);
}
