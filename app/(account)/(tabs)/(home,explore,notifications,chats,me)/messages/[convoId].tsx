import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConversationScreen } from '@/features/chat/ConversationScreen';

export default function ConversationRoute(): ReactNode {
  const { convoId } = useLocalSearchParams<{ convoId: string }>();
  return <ConversationScreen convoId={convoId} />;
}
