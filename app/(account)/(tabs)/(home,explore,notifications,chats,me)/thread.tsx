import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadScreen } from '@/features/thread/ThreadScreen';

export default function ThreadRoute(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri: string }>();
  return <ThreadScreen key={uri} postUri={uri} />;
}
