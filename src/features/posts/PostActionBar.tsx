import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { useLatest } from '@/hooks/useLatest';

import { openReplyComposer } from './actions/openComposer';
import { showRepostMenu, showShareMenu } from './actions/postMenus';
import { toggleEngagement, toggleSave } from './actions/toggleActions';
import { usePostContext } from './actions/usePostContext';
import { AnimatedLikeIcon } from './AnimatedLikeIcon';
import { CountButton } from './CountButton';
import type { PostEngagement } from './state/toggles';

const ICON_BUTTON_CLASS = 'h-11 w-11 items-center justify-center';

interface PostActionBarProps {
  post: Post;
  engagement: PostEngagement;
}

export function PostActionBar({ post, engagement }: PostActionBarProps): ReactNode {
  const context = usePostContext();
  const { scope } = context;
  // With stable handlers, the buttons do not render when their row is recycled.
  const getPost = useLatest(post);
  const { isLiked, isReposted, isSaved, likeCount, replyCount, repostCount } = engagement;
  const likeTone = isLiked ? 'like' : 'muted';
  const repostTone = isReposted ? 'repost' : 'muted';
  // Only the row that was pressed mounts an animated view.
  const [pressedLikeUri, setPressedLikeUri] = useState<string>();
  const isLikeAnimated = isLiked && pressedLikeUri === post.uri;

  function handleLikePress(): void {
    setPressedLikeUri(getPost().uri);
    void toggleEngagement(scope, getPost(), 'like');
  }

  return (
    <View className="flex-row flex-wrap">
      <CountButton
        label={isLiked ? 'Unlike' : 'Like'}
        count={likeCount}
        tone={likeTone}
        onPress={handleLikePress}
      >
        {isLikeAnimated ? (
          <AnimatedLikeIcon />
        ) : (
          <Icon name={isLiked ? 'heart' : 'heart-outline'} tone={likeTone} />
        )}
      </CountButton>
      <CountButton
        label="Reply"
        count={replyCount}
        badge={post.isReplyDisabled && <Icon name="lock-closed" size={11} tone="muted" />}
        tone="muted"
        onPress={() => openReplyComposer(scope, getPost())}
      >
        <Icon name="chatbubble-outline" size={21} tone="muted" />
      </CountButton>
      <CountButton
        label={isReposted ? 'Reposted' : 'Repost'}
        count={repostCount}
        badge={isReposted && <Icon name="checkmark-circle" size={12} tone="repost" />}
        tone={repostTone}
        onPress={() => showRepostMenu(scope, getPost())}
      >
        <Icon name="repeat" tone={repostTone} />
      </CountButton>
      <View className="-mr-3 grow-[5] flex-row justify-end">
        <Pressable
          aria-label={isSaved ? 'Remove from saved' : 'Save'}
          onPress={() => void toggleSave(scope, getPost())}
          className={ICON_BUTTON_CLASS}
        >
          <Icon
            name={isSaved ? 'bookmark' : 'bookmark-outline'}
            size={21}
            tone={isSaved ? 'accent' : 'muted'}
          />
        </Pressable>
        <Pressable
          aria-label="Share"
          onPress={() => showShareMenu(context, getPost())}
          className={ICON_BUTTON_CLASS}
        >
          <Icon name="paper-plane-outline" size={21} tone="muted" />
        </Pressable>
      </View>
    </View>
  );
}
