import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { useCurrentAccount } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { getConversationRoute } from '@/navigation/routes';
import { memoizeByAccount } from '@/storage/instanceCache';

import { ChatAccessGate } from './ChatAccessGate';
import { ChatRequestsRow } from './list/ChatRequestsRow';
import { ConversationList } from './list/ConversationList';
import { filterConversations } from './list/filterConversations';
import { useConversations } from './list/useConversations';

/** Outlives the screen, which remounts when a tablet rotates. */
const getSearchTextStore = memoizeByAccount(() => createStore(() => ''));

interface ChatListScreenProps {
  selectedConvoId?: string;
  onOpenRoute?: (route: Href) => void;
}

export function ChatListScreen({
  selectedConvoId,
  onOpenRoute = router.push,
}: ChatListScreenProps): ReactNode {
  const { did, hasChatAccess } = useCurrentAccount();
  const { query, conversations } = useConversations('accepted');
  const searchTextStore = getSearchTextStore(did);
  const searchText = useStore(searchTextStore);
  const isSearching = searchText.trim() !== '';
  const openNewChat = (): void => onOpenRoute('/messages/new');
  const newChatButton = <IconButton icon="create-outline" label="New chat" onPress={openNewChat} />;

  return (
    <Screen header={<TabHeader title="Chats" trailing={hasChatAccess && newChatButton} />}>
      <ChatAccessGate>
        <SearchField
          placeholder="Search chats"
          value={searchText}
          onChangeText={(text) => searchTextStore.setState(text)}
        />
        <ConversationList
          query={query}
          conversations={filterConversations(conversations, searchText)}
          selectedConvoId={selectedConvoId}
          onSelect={({ id }) => onOpenRoute(getConversationRoute(id))}
          header={
            isSearching ? undefined : (
              <ChatRequestsRow onPress={() => onOpenRoute('/messages/requests')} />
            )
          }
          emptyState={
            <EmptyState
              icon={isSearching ? 'search-outline' : 'chatbubbles-outline'}
              title={isSearching ? 'No matching chats' : 'No chats yet'}
              message={
                isSearching
                  ? 'Try another name, or start a new chat.'
                  : 'Message one person, or start a group.'
              }
              action={{ label: 'Start a chat', onPress: openNewChat }}
            />
          }
        />
      </ChatAccessGate>
    </Screen>
  );
}
