import { router } from 'expo-router';
import type { AccessibilityProps } from 'react-native';

import type { Actor, Post } from '@/api/generated/types.gen';
import { openLink } from '@/navigation/openLink';
import { getThreadRoute } from '@/navigation/routes';

import { openCollection } from '../actions/openCollection';
import { openReplyComposer } from '../actions/openComposer';
import { openOnWeb } from '../actions/openOnWeb';
import { openProfile } from '../actions/openProfile';
import { openSegment } from '../actions/openSegment';
import { listActivityCounts, openPostActivity } from '../actions/postActivity';
import { showPostMenu, showRepostMenu, showShareMenu } from '../actions/postMenus';
import { toggleEngagement, toggleSave } from '../actions/toggleActions';
import type { PostContext } from '../actions/usePostContext';
import { openImageViewer, openVideoViewer } from '../openMediaViewer';
import type { PostEngagement } from '../state/toggles';
import { revealPost, setTranslation } from '../state/viewState';
import type { PostViewState } from '../state/viewState';
import { isTranslationOffered, translatePost } from '../translation/translatePost';

/** Handlers by the label that a screen reader speaks, in the order in which it offers them. */
export type CustomActions = Record<string, () => unknown>;

interface CardState {
  context: PostContext;
  post: Post;
  engagement: PostEngagement;
  viewState: PostViewState;
  reposter: Actor | undefined;
  isFocused: boolean;
}

export function buildCustomActionProps(actions: CustomActions): AccessibilityProps {
  return {
    accessibilityActions: Object.keys(actions).map((name) => ({ name, label: name })),
    onAccessibilityAction: (event) => actions[event.nativeEvent.actionName]?.(),
  };
}

function buildTranslationActions({ context, post, viewState }: CardState): CustomActions {
  const { translation } = viewState;
  const canTranslate = translation ? translation.status === 'failed' : isTranslationOffered(post);
  return {
    ...(canTranslate && { Translate: () => translatePost(context, post) }),
    ...(translation && {
      'Hide translation': () => setTranslation(context.scope.did, post.uri, undefined),
    }),
  };
}

function buildMediaActions({ context, post, viewState }: CardState): CustomActions {
  const { media } = post.embed;
  if (!media) return {};
  if (viewState.moderation) return { 'Show media': () => revealPost(context.scope.did, post) };

  switch (media.type) {
    case 'images':
      return { 'View images': () => openImageViewer(media.images) };
    case 'video':
      return { [media.isGif ? 'Play GIF' : 'Play video']: () => openVideoViewer(media) };
    case 'link':
      return { 'Open link': () => openLink(media.uri) };
    case 'unknown':
      return { 'View on the web': () => openOnWeb(post.uri) };
  }
}

function buildRecordActions({ uri, embed: { record } }: Post): CustomActions {
  switch (record?.type) {
    case 'quote':
      return { 'Open quoted post': () => router.push(getThreadRoute(record.post.uri)) };
    case 'collection':
      return { [`Open ${record.name}`]: () => openCollection(record) };
    case 'unknown':
      return { 'View on the web': () => openOnWeb(uri) };
    default:
      return {};
  }
}

export function buildSegmentActions({ segments }: Pick<Post, 'segments'>): CustomActions {
  return Object.fromEntries(
    segments
      .filter((segment) => segment.type !== 'text')
      .map((segment) => [`Open ${segment.text}`, () => openSegment(segment)]),
  );
}

function buildActivityActions({ post, engagement }: CardState): CustomActions {
  return Object.fromEntries(
    listActivityCounts(post, engagement).map(({ list }) => [
      `View ${list}`,
      () => openPostActivity(post.uri, list),
    ]),
  );
}

/** One action for each control inside a card, since a screen reader stops only on the card. */
export function buildCustomActions(card: CardState): CustomActions {
  const { context, post, engagement, reposter, isFocused } = card;
  const { scope } = context;

  return {
    [engagement.isLiked ? 'Unlike' : 'Like']: () => toggleEngagement(scope, post, 'like'),
    Reply: () => openReplyComposer(scope, post),
    'Repost or quote': () => showRepostMenu(scope, post),
    ...buildTranslationActions(card),
    ...buildMediaActions(card),
    ...buildRecordActions(post),
    ...buildSegmentActions(post),
    ...(isFocused && buildActivityActions(card)),
    [engagement.isSaved ? 'Remove from saved' : 'Save']: () => toggleSave(scope, post),
    Share: () => showShareMenu(context, post),
    "View author's profile": () => openProfile(post.author.did),
    ...(reposter && { "View reposter's profile": () => openProfile(reposter.did) }),
    'Post options': () => showPostMenu(context, post),
  };
}
