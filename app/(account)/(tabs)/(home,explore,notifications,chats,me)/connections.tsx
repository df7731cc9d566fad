import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { zConnectionType } from '@/api/generated/zod.gen';
import { ConnectionsScreen } from '@/features/profile/ConnectionsScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

export default function ConnectionsRoute(): ReactNode {
  const params = useLocalSearchParams<{ did: string; type: string }>();
  const type = zConnectionType.safeParse(params.type).data;
  return type ? <ConnectionsScreen did={params.did} type={type} /> : <NotFoundScreen />;
}
