import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkScreen } from '@/features/links/LinkScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { parseLink } from '@/navigation/parseLink';

export default function LinkRoute(): ReactNode {
  const { url = '' } = useLocalSearchParams<{ url?: string }>();
  const link = parseLink(url);
  return link ? <LinkScreen link={link} /> : <NotFoundScreen />;
}
