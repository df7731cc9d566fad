import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { getRepliesQueryOptions } from '@/api/threads';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { ListStatusRow } from '@/components/ListStatusRow';

import { IndentedRow } from './IndentedRow';
import type { MoreRepliesRow } from './threadRows';

interface MoreRepliesRowViewProps {
  row: MoreRepliesRow;
  onExpand: (postUri: string) => void;
}

export function MoreRepliesRowView({ row, onExpand }: MoreRepliesRowViewProps): ReactNode {
  const { postUri, indentLevel, isAuthorChain, isRequested } = row;
  const { api } = useAccountScope();
  const query = useQuery({ ...getRepliesQueryOptions(api, postUri), enabled: false });

  // The author's chain is one text, so it continues without a tap.
  useEffect(() => {
    if (isAuthorChain) onExpand(postUri);
  }, [isAuthorChain, onExpand, postUri]);

  return (
    <IndentedRow indentLevel={indentLevel}>
      {isRequested || isAuthorChain ? (
        <ListStatusRow hasMore hasFailed={query.isError} onRetry={query.refetch} />
      ) : (
        <Button
          variant="link"
          icon="chevron-down"
          label="Show more replies"
          onPress={() => onExpand(postUri)}
          className="self-start"
        />
      )}
    </IndentedRow>
  );
}
