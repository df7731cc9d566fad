import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Post, ThreadEntry } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { SkeletonShape } from '@/components/Skeleton';
import { openThread } from '@/features/posts/actions/openThread';
import { PostCard } from '@/features/posts/PostCard';

import { UnavailableParent } from './UnavailableEntry';

/** The height reserved above a focused reply, which its parent fills without moving it. */
export const PARENT_PREVIEW_HEIGHT_PT = 128;

/** Draws the line that a parent's card draws from its avatar down to the next post. */
function ConnectedRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="grow">
      <View className="absolute -bottom-2 left-[37px] top-8 w-0.5 bg-border" />
      {children}
    </View>
  );
}

export function ParentPlaceholder(): ReactNode {
  return (
    <View aria-hidden style={{ height: PARENT_PREVIEW_HEIGHT_PT }}>
      <ConnectedRow>
        <View className="flex-row gap-3.5 px-5 pt-3.5">
          <SkeletonShape className="h-9 w-9" />
          <View className="flex-1 gap-3 pt-1.5">
            <SkeletonShape className="h-3.5 w-2/5" />
            <SkeletonShape className="h-3.5" />
            <SkeletonShape className="h-3.5 w-2/3" />
          </View>
        </View>
      </ConnectedRow>
    </View>
  );
}

interface ParentRowProps {
  entry: ThreadEntry;
  isOnlyParent: boolean;
}

export function ParentRow({ entry, isOnlyParent }: ParentRowProps): ReactNode {
  return (
    <View
      className="justify-end"
      style={{ minHeight: isOnlyParent ? PARENT_PREVIEW_HEIGHT_PT : 0 }}
    >
      {entry.type === 'post' ? (
        <PostCard post={entry.post} variant="parent" contextLabel="Earlier in the thread" />
      ) : (
        <ConnectedRow>
          <UnavailableParent entry={entry} />
        </ConnectedRow>
      )}
    </View>
  );
}

export function MoreParentsRow({ topPost }: { topPost: Post }): ReactNode {
  const scope = useAccountScope();

  return (
    <Button
      variant="link"
      icon="arrow-up"
      label="Show earlier posts"
      onPress={() => openThread(scope, topPost)}
      className="self-start"
    />
  );
}
