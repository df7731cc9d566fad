import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { StackHeader } from '@/components/StackHeader';
import { getConversationRoute } from '@/navigation/routes';

import { ChatScreenFrame } from '../ChatScreenFrame';
import { RecipientPicker } from './RecipientPicker';

export function NewChatScreen(): ReactNode {
  return (
    <ChatScreenFrame header={<StackHeader title="New chat" />}>
      <RecipientPicker
        renderHeader={(searchText) =>
          searchText === '' && (
            <MenuRow
              icon="people-outline"
              label="New group"
              onPress={() => router.replace('/messages/new-group')}
            />
          )
        }
        onPick={({ id }) => router.replace(getConversationRoute(id))}
      />
    </ChatScreenFrame>
  );
}
