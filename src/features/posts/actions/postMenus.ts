import { router } from 'expo-router';

import type { Post } from '@/api/generated/types.gen';
import { seedPostQuery } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import type { SheetAction } from '@/components/actionSheet';
import { copyToClipboard } from '@/components/copyToClipboard';
import { showErrorToast } from '@/components/toast';
import { getWebUrl } from '@/navigation/getWebUrl';
import { getArchiveThreadRoute, getReportRoute, getSendPostRoute } from '@/navigation/routes';
import { expandShortenedLinks } from '@/utils/expandShortenedLinks';

import { deleteOwnPost } from './deleteOwnPost';
import { openQuoteComposer } from './openComposer';
import { toggleEngagement, toggleThreadMute } from './toggleActions';
import type { PostContext } from './usePostContext';
import { blockActor, setRestriction } from '../moderation/actorModeration';
import { isToggleOn } from '../state/toggles';
import { translatePost } from '../translation/translatePost';

function buildCopyLinkAction(post: Post): SheetAction {
  return {
    label: 'Copy link',
    icon: 'link-outline',
    onPress: () => copyToClipboard(getWebUrl(post.uri), 'Link copied'),
  };
}

function buildTextActions(context: PostContext, post: Post): SheetAction[] {
  if (post.text.trim() === '') return [];
  return [
    { label: 'Translate', icon: 'language-outline', onPress: () => translatePost(context, post) },
    {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => copyToClipboard(expandShortenedLinks(post), 'Text copied'),
    },
  ];
}

function buildAuthorActions(scope: AccountScope, post: Post): SheetAction[] {
  if (post.author.did === scope.did) {
    return [
      {
        label: 'Delete post',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteOwnPost(scope, post),
      },
    ];
  }
  const isMuted = post.moderation?.reason === 'mutedAccount';
  return [
    {
      label: `${isMuted ? 'Unmute' : 'Mute'} @${post.author.handle}`,
      icon: isMuted ? 'volume-high-outline' : 'volume-mute-outline',
      onPress: () => setRestriction(scope, post.author, { type: 'mute', isActive: !isMuted }),
    },
    {
      label: `Block @${post.author.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockActor(scope, post.author),
    },
    {
      label: 'Report post',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => router.push(getReportRoute({ type: 'post', uri: post.uri, cid: post.cid })),
    },
  ];
}

export function showPostMenu(context: PostContext, post: Post): void {
  const { scope } = context;
  const isThreadMuted = isToggleOn(scope.did, post, 'threadMute');

  showActionSheet({
    title: 'Post options',
    actions: [
      ...buildTextActions(context, post),
      buildCopyLinkAction(post),
      {
        label: isThreadMuted ? 'Unmute thread' : 'Mute thread',
        icon: isThreadMuted ? 'notifications-outline' : 'notifications-off-outline',
        onPress: () => toggleThreadMute(scope, post),
      },
      ...buildAuthorActions(scope, post),
    ],
  });
}

export function showRepostMenu(scope: AccountScope, post: Post): void {
  showActionSheet({
    title: 'Repost or quote',
    actions: [
      {
        label: isToggleOn(scope.did, post, 'repost') ? 'Undo repost' : 'Repost',
        icon: 'repeat',
        onPress: () => toggleEngagement(scope, post, 'repost'),
      },
      {
        label: 'Quote post',
        icon: 'create-outline',
        description: post.isQuoteDisabled ? "The author doesn't allow quotes" : undefined,
        disabled: post.isQuoteDisabled,
        onPress: () => openQuoteComposer(scope, post),
      },
    ],
  });
}

export function showShareMenu({ scope, services }: PostContext, post: Post): void {
  seedPostQuery(scope.queryClient, post);

  showActionSheet({
    title: 'Share post',
    actions: [
      {
        label: 'Share link',
        icon: 'share-outline',
        onPress: () => services.share.shareUrl(getWebUrl(post.uri)).catch(showErrorToast),
      },
      buildCopyLinkAction(post),
      {
        label: 'Send in a chat',
        icon: 'chatbubbles-outline',
        onPress: () => router.push(getSendPostRoute(post.uri)),
      },
      {
        label: 'Archive thread',
        description: 'For people without an account',
        icon: 'archive-outline',
        onPress: () => router.push(getArchiveThreadRoute(post.uri)),
      },
    ],
  });
}
