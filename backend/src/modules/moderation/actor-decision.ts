import { moderateProfile } from '@bsky/sdk/moderation';

import { getLabelName } from './label-name.js';
import type { ModerationContext } from './moderation-context.js';

/** A basic, full, detailed or chat profile view. */
export type ProfileView = Parameters<typeof moderateProfile>[0];

interface ActorDecision {
  /** Whether lists of people include the account. Muted accounts stay, so that they can be found. */
  isListed: boolean;
  isDisplayNameHidden: boolean;
  /** Applies to the avatar and the banner. */
  areImagesHidden: boolean;
}

/** True for a block in either direction. */
export function isBlocked({ viewer }: ProfileView): boolean {
  return viewer?.blocking !== undefined || viewer?.blockedBy === true;
}

export function decideActor(view: ProfileView, context: ModerationContext): ActorDecision {
  const decision = moderateProfile(view, context.labelOptions);
  const hasHiddenLabel = decision.ui('profileList').filters.some(({ type }) => type === 'label');
  return {
    isListed: !isBlocked(view) && !hasHiddenLabel,
    isDisplayNameHidden: !decision.isMe && decision.ui('displayName').blur,
    areImagesHidden:
      !decision.isMe && decision.ui('avatar').blurs.some(({ type }) => type === 'label'),
  };
}

/** Returns the names of the labels on an account and its profile, except those turned off. */
export function listLabelNames(view: ProfileView, context: ModerationContext): string[] {
  const names = moderateProfile(view, context.labelOptions).causes.flatMap((cause) =>
    cause.type === 'label' ? getLabelName(cause.labelDef) : [],
  );
  return [...new Set(names)];
}
