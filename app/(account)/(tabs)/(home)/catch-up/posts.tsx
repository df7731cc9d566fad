import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CatchUpPostsScreen } from '@/features/feed/catchUp/CatchUpPostsScreen';

export default function CatchUpPostsRoute(): ReactNode {
  const { actorDid, linkIndex } = useLocalSearchParams<{ actorDid?: string; linkIndex?: string }>();
  return <CatchUpPostsScreen actorDid={actorDid} linkIndex={linkIndex} />;
}
