import type { app } from '@bsky/sdk/lexicons';

import { buildImageUrl } from '../cdn/cdn-urls.js';
import { findChatDeclaration } from '../chat/chat-declaration.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import type { RecordOf } from '../state/stored-record.js';
import { listLabelerLabels, listRecordLabels } from './label-views.js';
import { buildActorViewerState, isBlocked } from './relationships.js';
import type { ViewContext } from './view-context.js';

type ProfileViewBasic = Omit<app.bsky.actor.defs.ProfileViewBasic, '$type'>;
type ProfileView = Omit<app.bsky.actor.defs.ProfileView, '$type'>;

export function findProfile(
  state: NetworkState,
  { did }: Pick<Account, 'did'>,
): RecordOf<'app.bsky.actor.profile'> | undefined {
  return state.records.findByKey('app.bsky.actor.profile', did, 'self');
}

export function buildProfileViewBasic(context: ViewContext, did: string): ProfileViewBasic {
  const account = context.state.accounts.get(did);
  const profile = findProfile(context.state, account);
  const { displayName, pronouns, avatar, createdAt } = profile?.value ?? {};
  return {
    did: account.did,
    handle: account.handle,
    displayName,
    pronouns,
    avatar: avatar && buildImageUrl(context.state, 'avatar', avatar),
    createdAt,
    associated: { chat: findChatDeclaration(context.state, account.did) },
    viewer: buildActorViewerState(context, did),
    labels: [
      ...listLabelerLabels(context, did),
      ...(profile ? listRecordLabels(context, profile) : []),
    ],
  };
}

export function buildProfileView(context: ViewContext, did: string): ProfileView {
  const basicView = buildProfileViewBasic(context, did);
  const profile = findProfile(context.state, basicView);
  return { ...basicView, description: profile?.value.description, indexedAt: profile?.indexedAt };
}

/** False for an account that is unknown or inactive, or has a block with the viewer. */
export function isActorVisible(context: ViewContext, did: string): boolean {
  return context.state.accounts.findActive(did) !== undefined && !isBlocked(context, did);
}

export function buildVisibleProfileViews(context: ViewContext, dids: string[]): ProfileView[] {
  return dids
    .filter((did) => isActorVisible(context, did))
    .map((did) => buildProfileView(context, did));
}

export function buildProfileViewDetailed(
  context: ViewContext,
  account: Account,
): app.bsky.actor.defs.ProfileViewDetailed {
  const { state } = context;
  const { did, externalFollowerCount } = account;
  const { banner, website, pinnedPost } = findProfile(state, account)?.value ?? {};
  return {
    ...buildProfileView(context, did),
    banner: banner && buildImageUrl(state, 'banner', banner),
    website,
    pinnedPost,
    followersCount:
      state.records.countBySubject('app.bsky.graph.follow', did) + externalFollowerCount,
    followsCount: state.records.listByRepo(did, 'app.bsky.graph.follow').length,
    postsCount: state.records.listByRepo(did, 'app.bsky.feed.post').length,
  };
}
