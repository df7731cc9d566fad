import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedPreviewScreen } from '@/features/feed/pinned/FeedPreviewScreen';

export default function FeedPreviewRoute(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri: string }>();
  return <FeedPreviewScreen key={uri} feedUri={uri} />;
}
