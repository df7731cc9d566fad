import type { ReactNode } from 'react';

import type { PostContent, PostModeration } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { describeHiddenPost } from './describeModeration';
import { revealPost } from './state/viewState';

interface CollapsedPostProps {
  post: PostContent;
  moderation: PostModeration;
  className?: string;
}

export function CollapsedPost({ post, moderation, className = '' }: CollapsedPostProps): ReactNode {
  const { did } = useAccountScope();

  return (
    <Pressable
      onPress={() => revealPost(did, post)}
      className={`min-h-12 flex-row items-center gap-2.5 px-4 py-2 ${className}`}
    >
      <Icon name="eye-off-outline" size={19} tone="muted" />
      <Text variant="small" weight="bold" tone="muted" className="flex-1">
        {describeHiddenPost(moderation)}
      </Text>
      <Text variant="small" weight="extrabold" tone="accent">
        Show
      </Text>
    </Pressable>
  );
}
