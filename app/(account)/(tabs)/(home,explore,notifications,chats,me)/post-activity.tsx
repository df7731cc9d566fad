import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { PostActivityScreen } from '@/features/postActivity/PostActivityScreen';

const paramsSchema = z.object({
  uri: z.string().catch(''),
  list: z.enum(['likes', 'reposts', 'quotes']).catch('likes'),
});

export default function PostActivityRoute(): ReactNode {
  const { uri, list } = paramsSchema.parse(useLocalSearchParams());
  return <PostActivityScreen postUri={uri} initialList={list} />;
}
