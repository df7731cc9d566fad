import type { ReactNode } from 'react';

import { openDirectChat } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { Spinner } from '@/components/Spinner';

import { useConversationMutation } from '../useConversationMutation';
import { ActorSearchList } from './ActorSearchList';

interface RecipientPickerProps {
  renderHeader: (searchText: string) => ReactNode;
  onPick: (conversation: Conversation) => void;
}

/** Picks a person, and yields the direct chat with them. */
export function RecipientPicker({ renderHeader, onPick }: RecipientPickerProps): ReactNode {
  const {
    mutate: openChat,
    isPending,
    variables: pickedDid,
  } = useConversationMutation(openDirectChat);

  return (
    <ActorSearchList
      renderHeader={renderHeader}
      onSelect={({ did }) => openChat(did, { onSuccess: onPick })}
      renderTrailing={({ did }) => isPending && did === pickedDid && <Spinner />}
    />
  );
}
