import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArchiveThreadSheet } from '@/features/archives/ArchiveThreadSheet';

export default function ArchiveThreadRoute(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri: string }>();
  return <ArchiveThreadSheet postUri={uri} />;
}
