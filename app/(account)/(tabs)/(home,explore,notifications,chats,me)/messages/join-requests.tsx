import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinRequestsScreen } from '@/features/chat/group/JoinRequestsScreen';

export default function JoinRequestsRoute(): ReactNode {
  const { convoId } = useLocalSearchParams<{ convoId: string }>();
  return <JoinRequestsScreen convoId={convoId} />;
}
