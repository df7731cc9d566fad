import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Post } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { PostCard } from '@/features/posts/PostCard';
import { useServices } from '@/services/DeviceServices';
import { getFirstName } from '@/utils/getFirstName';

import { IndentedRow } from './IndentedRow';
import { getEntryPost } from './threadRows';
import type { ReplyRow } from './threadRows';
import { UnavailableReply } from './UnavailableEntry';
import type { ReplyHighlight } from './useReplyHighlight';

function getParentName(parent: Post | undefined): string {
  if (!parent || parent.moderation?.action === 'collapse') return 'a hidden post';
  return getFirstName(parent.author.displayName);
}

/** Hidden from screen readers, because the label of every reply names its parent. */
function ParentExcerpt({ parent }: { parent: Post | undefined }): ReactNode {
  const excerpt = parent?.moderation ? '' : parent?.text;

  return (
    <View aria-hidden className="flex-row items-center gap-1.5 px-4 pt-2">
      <Icon name="return-down-forward" size={15} tone="muted" />
      <Text variant="caption" weight="bold" tone="muted" numberOfLines={1} className="max-w-[70%]">
        To {getParentName(parent)}
        {excerpt ? ':' : ''}
      </Text>
      <Text variant="caption" weight="medium" tone="muted" numberOfLines={1} className="flex-1">
        {excerpt}
      </Text>
    </View>
  );
}

interface ReplyRowViewProps {
  row: ReplyRow;
  highlight: ReplyHighlight;
}

export function ReplyRowView({ row, highlight }: ReplyRowViewProps): ReactNode {
  const { ScreenReaderFocusView } = useServices();
  const isHighlighted = useStore(highlight.store, ({ key }) => key === row.key);
  const parent = getEntryPost(row.parent);
  const handleFocus = (): void => highlight.selectReply(row.key);

  return (
    <ScreenReaderFocusView onScreenReaderFocus={handleFocus}>
      <View
        testID={isHighlighted ? 'highlighted-reply' : 'reply'}
        className={isHighlighted ? 'bg-accentTint' : 'bg-background'}
      >
        <IndentedRow indentLevel={row.indentLevel}>
          {row.showsParent && <ParentExcerpt parent={parent} />}
          {row.entry.type === 'post' ? (
            <PostCard
              post={row.entry.post}
              variant="reply"
              contextLabel={`Reply to ${getParentName(parent)}, level ${row.depth}`}
              onFocus={handleFocus}
            />
          ) : (
            <UnavailableReply entry={row.entry} />
          )}
        </IndentedRow>
        {isHighlighted && <View className="absolute inset-y-0 left-0 w-1 bg-accentText" />}
      </View>
    </ScreenReaderFocusView>
  );
}
