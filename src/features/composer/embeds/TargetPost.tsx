import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ApiError, isTransientError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { Post } from '@/api/generated/types.gen';
import { getPostQueryOptions } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { QuoteCard } from '@/features/posts/embeds/QuoteCard';

import { EmbedSkeleton } from './EmbedSkeleton';

const RELATION_LABELS = { reply: 'Replying to', quote: 'Quoting' };

interface TargetPostProps {
  uri: string;
  relation: keyof typeof RELATION_LABELS;
}

function findRestriction(post: Post, relation: TargetPostProps['relation']): ApiError | undefined {
  if (relation === 'reply' && post.isReplyDisabled)
    return new ApiError('REPLY_DISABLED', 'post.isReplyDisabled is true');
  if (relation === 'quote' && post.isQuoteDisabled)
    return new ApiError('QUOTE_DISABLED', 'post.isQuoteDisabled is true');
  return undefined;
}

/** The post that is replied to or quoted, and the reason if that is not possible. */
export function TargetPost({ uri, relation }: TargetPostProps): ReactNode {
  const { api } = useAccountScope();
  const { data: post, error, isLoading } = useQuery(getPostQueryOptions(api, uri));

  if (isLoading) return <EmbedSkeleton />;
  if (error && !isTransientError(error)) return <InlineError message={getErrorMessage(error)} />;
  if (!post) {
    return (
      <Text
        variant="small"
        tone="muted"
        className="rounded-card border border-border bg-background p-3"
      >
        {`The post you're ${RELATION_LABELS[relation].toLowerCase()} can't be shown right now.`}
      </Text>
    );
  }

  const restriction = findRestriction(post, relation);
  return (
    <View className="gap-2">
      <QuoteCard post={post} isInert labelPrefix={RELATION_LABELS[relation]} />
      {restriction && <InlineError message={getErrorMessage(restriction)} />}
    </View>
  );
}
