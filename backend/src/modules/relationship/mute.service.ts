import { app } from '@bsky/sdk/lexicons';
import { Op } from 'sequelize';

import { readNonEmptyPage } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { mapActorSummary, mapRelationship } from '../actor/actor.mapper.js';
import type { ActorPage, Relationship } from '../actor/actor.validation.js';
import { fetchProfileViews } from '../actor/fetch-profile-views.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { RepostMuteModel } from './repost-mute.model.js';

const PAGE_SIZE = 25;

type Target = app.bsky.actor.defs.ProfileViewDetailed;

async function storeRepostMute(account: AccountContext, target: Target): Promise<void> {
  const row = { accountDid: account.did, targetDid: target.did, createdAt: new Date() };
  await RepostMuteModel.bulkCreate([row], { ignoreDuplicates: true });
}

/** Replaces the network's mute with a scoped one, or none. Keeps another app's mute of quotes. */
async function writeMuteScope(
  { client }: AccountContext,
  { did: actor, viewer }: Target,
  onlyReposts: boolean,
): Promise<void> {
  const onlyQuoteposts = viewer?.mutedOnlyQuoteposts;
  if (onlyReposts || onlyQuoteposts) {
    await client.call(app.bsky.graph.muteActor, { actor, onlyReposts, onlyQuoteposts });
  } else {
    await client.call(app.bsky.graph.unmuteActor, { actor });
  }
}

/** A repost mute is stored during a full mute, and applies again when that ends. */
export async function setMute(
  account: AccountContext,
  target: Target,
  isActive: boolean,
): Promise<Relationship> {
  const relationship = mapRelationship(target);
  const where = { accountDid: account.did, targetDid: target.did };
  // Another app may have set or lifted the repost mute.
  if (relationship.areRepostsMuted) await storeRepostMute(account, target);
  else if (!relationship.isMuted) await RepostMuteModel.destroy({ where });
  const areRepostsMuted = (await RepostMuteModel.count({ where })) > 0;

  if (isActive) await account.client.call(app.bsky.graph.muteActor, { actor: target.did });
  else await writeMuteScope(account, target, areRepostsMuted);

  const isMuted = isActive || target.viewer?.mutedByList !== undefined;
  return { ...relationship, isMuted, areRepostsMuted };
}

export async function setRepostMute(
  account: AccountContext,
  target: Target,
  areRepostsMuted: boolean,
): Promise<Relationship> {
  const relationship = mapRelationship(target);
  // On the network, a scoped mute would replace the full one.
  if (!relationship.isMuted) await writeMuteScope(account, target, areRepostsMuted);

  if (areRepostsMuted) await storeRepostMute(account, target);
  else await RepostMuteModel.destroy({ where: { accountDid: account.did, targetDid: target.did } });
  return { ...relationship, areRepostsMuted };
}

/** Omits the repost mutes that another app has lifted. */
export async function listRepostMutes(
  account: AccountContext,
  cursor: string | undefined,
): Promise<ActorPage> {
  const moderation = await loadModerationContext(account);
  return readNonEmptyPage(cursor, async (lastDid = '') => {
    const rows = await RepostMuteModel.findAll({
      where: { accountDid: account.did, targetDid: { [Op.gt]: lastDid } },
      order: ['targetDid'],
      limit: PAGE_SIZE,
    });
    const dids = rows.map((row) => row.targetDid);
    const items = (await fetchProfileViews(account, dids))
      .filter(({ viewer }) => viewer?.mutedOnlyReposts === true || viewer?.muted === true)
      .map((view) => ({ ...view, viewer: { ...view.viewer, mutedOnlyReposts: true } }))
      .map((view) => mapActorSummary(view, moderation));
    return { items, cursor: dids.at(PAGE_SIZE - 1) };
  });
}

export async function deleteRepostMutes(accountDid: string): Promise<void> {
  await RepostMuteModel.destroy({ where: { accountDid } });
}
