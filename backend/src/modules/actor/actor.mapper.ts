import { decideActor } from '../moderation/actor-decision.js';
import type { ProfileView } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import type { Actor, ActorSummary, Relationship } from './actor.validation.js';

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function getDisplayName({ displayName = '', handle }: ProfileView): string {
  if (!VISIBLE_CHARACTER_PATTERN.test(displayName)) return handle;
  return stripBidiControls(displayName).replace(/\s+/g, ' ').trim();
}

export function mapRelationship({ viewer = {} }: ProfileView): Relationship {
  return {
    isFollowing: viewer.following !== undefined,
    isFollowedBy: viewer.followedBy !== undefined,
    isMuted: viewer.muted ?? false,
    areRepostsMuted: viewer.mutedOnlyReposts ?? false,
    isBlocking: viewer.blocking !== undefined,
    isBlockedBy: viewer.blockedBy ?? false,
  };
}

/** Maps the signed-in account's own profile, to which no moderation applies. */
export function mapOwnActor(view: ProfileView): Actor {
  const { did, handle, avatar } = view;
  return { did, handle, displayName: getDisplayName(view), avatarUrl: avatar };
}

export function mapActor(view: ProfileView, moderation: ModerationContext): Actor {
  const { isDisplayNameHidden, areImagesHidden } = decideActor(view, moderation);
  return {
    did: view.did,
    handle: view.handle,
    displayName: isDisplayNameHidden ? view.handle : getDisplayName(view),
    avatarUrl: areImagesHidden ? undefined : view.avatar,
  };
}

export function mapActorSummary(view: ProfileView, moderation: ModerationContext): ActorSummary {
  const description = 'description' in view ? view.description : undefined;
  return {
    ...mapActor(view, moderation),
    description: description ?? '',
    relationship: mapRelationship(view),
  };
}

/** Maps a list of people, without blocked accounts and accounts that a label hides. */
export function mapActorSummaries(
  views: ProfileView[],
  moderation: ModerationContext,
): ActorSummary[] {
  return views
    .filter((view) => decideActor(view, moderation).isListed)
    .map((view) => mapActorSummary(view, moderation));
}
