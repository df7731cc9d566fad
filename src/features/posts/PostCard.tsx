import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor, Post } from '@/api/generated/types.gen';
import { Pressable } from '@/components/Pressable';
import { useServerTime } from '@/hooks/useServerTime';
import { formatAge } from '@/utils/formatTime';

import { buildCustomActionProps, buildCustomActions } from './accessibility/buildCustomActions';
import { describePost, joinPhrases } from './accessibility/describePost';
import { openThread } from './actions/openThread';
import { usePostContext } from './actions/usePostContext';
import { CollapsedPost } from './CollapsedPost';
import { IndentedLayout } from './IndentedLayout';
import { PostActionBar } from './PostActionBar';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';
import { PinnedIndicator, RepostIndicator } from './PostIndicators';
import { PostStats } from './PostStats';
import { isIndented } from './postVariant';
import type { PostVariant } from './postVariant';
import { useEngagement } from './state/toggles';
import { usePostViewState } from './state/viewState';

/** Keeps the card from flashing under a touch that starts a scroll. */
const HIGHLIGHT_DELAY_MS = 80;

interface PostCardProps {
  post: Post;
  variant?: PostVariant;
  reposter?: Actor;
  isPinned?: boolean;
  /** Replaces the avatar of an indented variant. */
  avatar?: ReactNode;
  /** Replaces the name, handle and age. */
  byline?: ReactNode;
  /** Starts the screen reader's label, such as "Reply, level 2". */
  contextLabel?: string;
  onFocus?: () => void;
}

/** One screen reader stop. It draws no background or separator; its row does. */
export function PostCard({
  post,
  variant = 'standard',
  reposter,
  isPinned = false,
  avatar,
  byline,
  contextLabel,
  onFocus,
}: PostCardProps): ReactNode {
  const context = usePostContext();
  const engagement = useEngagement(post);
  const viewState = usePostViewState(post);
  const age = formatAge(post.createdAt, useServerTime());

  if (viewState.moderation?.action === 'collapse') {
    return <CollapsedPost post={post} moderation={viewState.moderation} />;
  }

  const isFocused = variant === 'focused';
  const handlePress = isFocused ? undefined : (): void => openThread(context.scope, post);
  const actions = buildCustomActions({ context, post, engagement, viewState, reposter, isFocused });
  const label = joinPhrases([
    contextLabel,
    isPinned && 'Pinned',
    reposter && `Reposted by ${reposter.displayName}`,
    describePost(post, age, engagement, viewState),
  ]);
  const content = (
    <>
      <PostHeader post={post} variant={variant} age={age} byline={byline} />
      <PostBody post={post} viewState={viewState} isFocused={isFocused} />
      {isFocused && <PostStats post={post} engagement={engagement} />}
      <PostActionBar post={post} engagement={engagement} />
    </>
  );

  return (
    <Pressable
      role="article"
      aria-label={label}
      {...buildCustomActionProps(actions)}
      // Without it, VoiceOver's double tap presses whatever is at the centre of the card.
      onAccessibilityTap={() => handlePress?.()}
      feedback={isFocused ? 'none' : 'highlight'}
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      onPress={handlePress}
      onFocus={onFocus}
    >
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        className="px-4 pb-1 pt-2.5"
      >
        {reposter && <RepostIndicator reposter={reposter} />}
        {isPinned && <PinnedIndicator />}
        {isIndented(variant) ? (
          <IndentedLayout author={post.author} avatar={avatar} hasConnector={variant === 'parent'}>
            {content}
          </IndentedLayout>
        ) : (
          content
        )}
      </View>
    </Pressable>
  );
}
