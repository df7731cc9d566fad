import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Conversation } from '@/api/generated/types.gen';
import { PagedList } from '@/components/PagedList';

import { useConversationMenu } from '../useConversationMenu';
import { ConversationListSkeleton } from './ConversationListSkeleton';
import { ConversationRow } from './ConversationRow';
import type { ConversationsState } from './useConversations';

interface ConversationListProps extends ConversationsState {
  /** The chat that is open beside the list. */
  selectedConvoId?: string;
  onSelect: (conversation: Conversation) => void;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function ConversationList({
  query,
  conversations,
  selectedConvoId,
  onSelect,
  header,
  emptyState,
}: ConversationListProps): ReactNode {
  const showMenu = useConversationMenu();
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={conversations}
      extraData={[selectedConvoId, onSelect]}
      keyExtractor={({ id }) => id}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          isSelected={conversation.id === selectedConvoId}
          onPress={onSelect}
          onShowMenu={showMenu}
        />
      )}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View>{header}</View>}
      skeleton={<ConversationListSkeleton />}
      emptyState={emptyState}
      endMessage=""
    />
  );
}
