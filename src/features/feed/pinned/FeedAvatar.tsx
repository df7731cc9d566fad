import type { ReactNode } from 'react';

import type { FeedSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';

export function FeedAvatar({
  feed,
  size,
}: {
  feed: FeedSummary | undefined;
  size: number;
}): ReactNode {
  const fallbackIcon = feed?.kind === 'list' ? 'people' : 'newspaper';
  return <Avatar uri={feed?.avatarUrl} size={size} shape="square" fallbackIcon={fallbackIcon} />;
}
