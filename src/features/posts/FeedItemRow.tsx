import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FeedItem, Post } from '@/api/generated/types.gen';

import { NO_PLAYING_POSTS, PlayingPostsContext } from './embeds/videoVisibility';
import { PostCard } from './PostCard';
import { useDeletedPostUris } from './state/deletedPosts';

function ReplyParent({ post }: { post: Post }): ReactNode {
  if (useDeletedPostUris().has(post.uri)) return null;

  // The parent often has a row of its own nearby, and only that copy plays its video.
  return (
    <PlayingPostsContext value={NO_PLAYING_POSTS}>
      <PostCard post={post} variant="parent" />
    </PlayingPostsContext>
  );
}

export function FeedItemRow({ item }: { item: FeedItem }): ReactNode {
  const { post, parentPost, repostedBy, isPinned } = item;

  return (
    <View className="border-b border-border">
      {parentPost && <ReplyParent post={parentPost} />}
      <PostCard
        post={post}
        reposter={repostedBy}
        isPinned={isPinned}
        contextLabel={parentPost && `Reply to ${parentPost.author.displayName}`}
      />
    </View>
  );
}
