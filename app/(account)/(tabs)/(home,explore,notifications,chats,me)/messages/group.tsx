import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupScreen } from '@/features/chat/group/GroupScreen';

export default function GroupRoute(): ReactNode {
  const { convoId } = useLocalSearchParams<{ convoId: string }>();
  return <GroupScreen convoId={convoId} />;
}
