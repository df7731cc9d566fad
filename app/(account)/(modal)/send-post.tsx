import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SendPostScreen } from '@/features/chat/people/SendPostScreen';

export default function SendPostRoute(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri: string }>();
  return <SendPostScreen postUri={uri} />;
}
