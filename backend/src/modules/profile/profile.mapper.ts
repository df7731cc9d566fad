import type { app } from '@bsky/sdk/lexicons';

import { mapActorSummary } from '../actor/actor.mapper.js';
import { decideActor, isBlocked, listLabelNames } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import type { Profile } from './profile.validation.js';

type DetailedView = app.bsky.actor.defs.ProfileViewDetailed;

function acceptsChat({ associated, viewer }: DetailedView): boolean {
  const allowIncoming = associated?.chat?.allowIncoming ?? 'following';
  if (allowIncoming === 'following') return viewer?.followedBy !== undefined;
  return allowIncoming === 'all';
}

export function mapProfile(view: DetailedView, moderation: ModerationContext): Profile {
  const summary = mapActorSummary(view, moderation);
  const hasBlock = isBlocked(view);
  const isBannerHidden = hasBlock || decideActor(view, moderation).areImagesHidden;
  return {
    ...summary,
    description: hasBlock ? '' : summary.description,
    bannerUrl: isBannerHidden ? undefined : view.banner,
    pronouns: view.pronouns && stripBidiControls(view.pronouns),
    followerCount: view.followersCount ?? 0,
    followingCount: view.followsCount ?? 0,
    postCount: view.postsCount ?? 0,
    labelNames: listLabelNames(view, moderation),
    canMessage: view.did !== moderation.viewerDid && !hasBlock && acceptsChat(view),
  };
}
