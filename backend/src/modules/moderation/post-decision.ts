import type { com } from '@bsky/sdk/lexicons';
import { moderateProfile } from '@bsky/sdk/moderation';
import type { ModerationCause } from '@bsky/sdk/moderation';

import type { PostModeration } from '../post/post.validation.js';
import { isBlocked } from './actor-decision.js';
import type { ProfileView } from './actor-decision.js';
import { getLabelName } from './label-name.js';
import type { ModerationContext } from './moderation-context.js';
import { hasMutedWord } from './muted-word-matcher.js';

/**
 * A `list` omits hidden posts and posts of muted accounts. A `direct` view, such as a thread or
 * the muted account's profile, collapses them.
 */
export type ViewMode = 'list' | 'direct';

/** Undefined for a post that shows unchanged. */
type PostDecision = PostModeration | 'omit' | undefined;

interface PostSubject {
  uri: string;
  author: ProfileView;
  labels: com.atproto.label.defs.Label[];
  /** The text, alt texts and link card of the post. */
  texts: string[];
  tags: string[];
  quoteHasMutedWord: boolean;
}

function findLabelName(causes: ModerationCause[]): string | undefined {
  const cause = causes.find((candidate) => candidate.type === 'label');
  return cause && getLabelName(cause.labelDef);
}

/** Applies the labels of a record and of its author. */
export function decideLabels(
  subject: Pick<PostSubject, 'author' | 'labels'>,
  { labelOptions }: ModerationContext,
): PostDecision {
  const decision = moderateProfile(subject.author, labelOptions);
  for (const label of subject.labels) decision.addLabel('content', label, labelOptions);

  const { filters, blurs } = decision.ui('contentList');
  if (filters.some(({ type }) => type === 'label')) return 'omit';

  const contentLabelName = findLabelName(blurs);
  if (contentLabelName !== undefined) {
    return { action: 'collapse', reason: 'label', labelName: contentLabelName };
  }
  const mediaLabelName = findLabelName(decision.ui('contentMedia').blurs);
  if (mediaLabelName !== undefined) {
    return { action: 'blurMedia', reason: 'label', labelName: mediaLabelName };
  }
  return undefined;
}

function findMuteReason(
  subject: PostSubject,
  context: ModerationContext,
): PostModeration['reason'] | undefined {
  const { uri, author, texts, tags, quoteHasMutedWord } = subject;
  if (context.hiddenPostUris.has(uri)) return 'hiddenPost';
  if (author.did === context.viewerDid) return undefined;
  if (author.viewer?.muted) return 'mutedAccount';
  if (quoteHasMutedWord) return 'mutedWord';

  const isAuthorFollowed = author.viewer?.following !== undefined;
  if (hasMutedWord({ texts, tags, isAuthorFollowed }, context.mutedWordRules)) return 'mutedWord';
  return undefined;
}

export function decidePost(
  subject: PostSubject,
  context: ModerationContext,
  viewMode: ViewMode,
): PostDecision {
  const labelDecision = decideLabels(subject, context);
  if (labelDecision === 'omit' || isBlocked(subject.author)) return 'omit';

  const reason = findMuteReason(subject, context);
  if (!reason) return labelDecision;
  if (viewMode === 'list' && reason !== 'mutedWord') return 'omit';

  // Expanding the row also reveals the media, so a label's warning takes precedence as the reason.
  return { reason, ...labelDecision, action: 'collapse' };
}
