import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteSheet } from '@/features/chat/invite/InviteSheet';

export default function InviteRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InviteSheet key={code} code={code} />;
}
