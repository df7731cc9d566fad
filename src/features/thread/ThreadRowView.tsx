import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PostCard } from '@/features/posts/PostCard';

import { MoreRepliesRowView } from './MoreRepliesRowView';
import { MoreParentsRow, ParentPlaceholder, ParentRow } from './ParentRows';
import { ReplyRowView } from './ReplyRowView';
import type { ThreadRow } from './threadRows';
import type { ReplyHighlight } from './useReplyHighlight';

interface ThreadRowViewProps {
  row: ThreadRow;
  highlight: ReplyHighlight;
  onExpand: (postUri: string) => void;
}

export function ThreadRowView({ row, highlight, onExpand }: ThreadRowViewProps): ReactNode {
  switch (row.type) {
    case 'parentPlaceholder':
      return <ParentPlaceholder />;
    case 'moreParents':
      return <MoreParentsRow topPost={row.topPost} />;
    case 'parent':
      return <ParentRow entry={row.entry} isOnlyParent={row.isOnlyParent} />;
    case 'focused':
      return (
        <View testID="focused-post" className="border-b border-border">
          {row.entry.type === 'post' && <PostCard post={row.entry.post} variant="focused" />}
        </View>
      );
    case 'reply':
      return <ReplyRowView row={row} highlight={highlight} />;
    case 'moreReplies':
      return <MoreRepliesRowView row={row} onExpand={onExpand} />;
  }
}
