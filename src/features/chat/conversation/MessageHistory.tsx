import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { useIsForeground } from '@/hooks/useIsForeground';
import { getChatOutboxStore } from '@/storage/chatOutbox';

import { buildChatRows } from './chatRows';
import { MessageList } from './MessageList';
import { MessageListSkeleton } from './MessageListSkeleton';
import { useChatItems } from './useChatItems';
import { useMarkRead } from './useMarkRead';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useReportOpenConversation } from './useReportOpenConversation';
import { MessageSheet } from '../message/MessageSheet';

export function MessageHistory({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: convoId, group, restriction } = conversation;
  const { query, items } = useChatItems(convoId);
  const outbox = useStore(getChatOutboxStore(useAccountScope().did));
  const [selectedMessageId, setSelectedMessageId] = useState<string>();

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLoaded = query.data !== undefined;
  const isVisible = isFocused && isForeground && isLoaded;
  useReportOpenConversation(convoId, isVisible);
  useMarkRead(conversation, isVisible);
  useMessageAnnouncements(isVisible ? items : undefined);

  const unsentMessages = outbox.messages.filter((message) => message.convoId === convoId);
  const rows = buildChatRows(items, unsentMessages, query.hasNextPage);
  const selectedItem = items.find(({ id }) => id === selectedMessageId);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        {isLoaded ? (
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            message={
              restriction ? 'There is nothing to read here.' : 'Say hello to start the chat.'
            }
          />
        ) : (
          <QueryFallback query={query} skeleton={<MessageListSkeleton />} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <MessageList
        query={query}
        rows={rows}
        convoId={convoId}
        isGroup={group !== undefined}
        onSelectMessage={setSelectedMessageId}
      />
      {isFocused && selectedItem?.type === 'message' && (
        <MessageSheet
          conversation={conversation}
          message={selectedItem}
          onClose={() => setSelectedMessageId(undefined)}
        />
      )}
    </>
  );
}
