import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HashtagScreen } from '@/features/search/HashtagScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

export default function HashtagRoute(): ReactNode {
  const { tag, author } = useLocalSearchParams<{ tag?: string; author?: string }>();
  return tag ? <HashtagScreen tag={tag} author={author} /> : <NotFoundScreen />;
}
