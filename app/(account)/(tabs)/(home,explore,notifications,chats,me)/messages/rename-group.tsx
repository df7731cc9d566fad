import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RenameGroupScreen } from '@/features/chat/group/RenameGroupScreen';

export default function RenameGroupRoute(): ReactNode {
  const { convoId } = useLocalSearchParams<{ convoId: string }>();
  return <RenameGroupScreen convoId={convoId} />;
}
