import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import type { ActorPage, Relationship } from '../actor/actor.validation.js';
import { fetchProfileView } from '../actor/fetch-profile-view.js';
import { readActorPage } from '../actor/read-actor-page.js';
import { setBlock, setFollow } from './graph-record.service.js';
import { listRepostMutes, setMute, setRepostMute } from './mute.service.js';
import type { RelationshipParams, RestrictionType } from './relationship.validation.js';

const { getBlocks, getMutes } = app.bsky.graph;

const SETTERS = { follow: setFollow, mute: setMute, 'repost-mute': setRepostMute, block: setBlock };

/** Returns the resulting relationship, in which a moderation list can still mute or block. */
export async function setRelationship(
  account: AccountContext,
  { type, did }: RelationshipParams,
  isActive: boolean,
): Promise<Relationship> {
  if (did === account.did) {
    throw new HttpError(400, 'INVALID_REQUEST', 'did is the signed-in account');
  }
  return SETTERS[type](account, await fetchProfileView(account, did), isActive);
}

export function listRestrictedActors(
  account: AccountContext,
  type: RestrictionType,
  cursor: string | undefined,
): Promise<ActorPage> {
  if (type === 'repost-mute') return listRepostMutes(account, cursor);

  return readActorPage(account, {
    cursor,
    includesUnlisted: true,
    fetchPage: async (paging) => {
      if (type === 'mute') {
        const page = await callLeniently(account.client, getMutes, { params: paging });
        return { items: page.mutes, cursor: page.cursor };
      }
      const page = await callLeniently(account.client, getBlocks, { params: paging });
      return { items: page.blocks, cursor: page.cursor };
    },
  });
}
