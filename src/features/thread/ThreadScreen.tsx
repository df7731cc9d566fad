import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { seedPostQuery } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { useVisibleThread } from '@/features/posts/state/visibleThread';
import { getArchiveThreadRoute } from '@/navigation/routes';

import { ReplyBar } from './ReplyBar';
import { ThreadList } from './ThreadList';
import { getEntryPost } from './threadRows';
import { UnavailableThread } from './UnavailableEntry';
import { useThread } from './useThread';

function ArchiveButton({ post }: { post: Post }): ReactNode {
  const { queryClient } = useAccountScope();

  function openArchiveSheet(): void {
    seedPostQuery(queryClient, post);
    router.push(getArchiveThreadRoute(post.uri));
  }

  return <IconButton icon="archive-outline" label="Archive thread" onPress={openArchiveSheet} />;
}

/** The authority of `postUri` is a DID or a handle. */
export function ThreadScreen({ postUri }: { postUri: string }): ReactNode {
  const thread = useThread(postUri);
  const focused = thread.rows.find((row) => row.type === 'focused')?.entry;
  const post = getEntryPost(focused);
  useVisibleThread(postUri);

  return (
    <Screen
      header={<StackHeader title="Thread" trailing={post && <ArchiveButton post={post} />} />}
    >
      <View testID="thread" className="flex-1">
        {!focused && <QueryFallback query={thread.query} skeleton={<PostListSkeleton />} />}
        {focused?.type === 'unavailable' && <UnavailableThread entry={focused} />}
        {post && <ThreadList key={post.uri} {...thread} />}
      </View>
      {post && <ReplyBar post={post} />}
    </Screen>
  );
}
