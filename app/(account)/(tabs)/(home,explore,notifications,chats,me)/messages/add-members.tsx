import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddMembersScreen } from '@/features/chat/group/AddMembersScreen';

export default function AddMembersRoute(): ReactNode {
  const { convoId } = useLocalSearchParams<{ convoId: string }>();
  return <AddMembersScreen convoId={convoId} />;
}
