import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DirectChatScreen } from '@/features/chat/people/DirectChatScreen';

export default function DirectChatRoute(): ReactNode {
  const { did } = useLocalSearchParams<{ did: string }>();
  return <DirectChatScreen recipientDid={did} />;
}
