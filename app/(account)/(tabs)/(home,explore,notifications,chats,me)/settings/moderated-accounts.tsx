import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { zRestrictionType } from '@/api/generated/zod.gen';
import { RestrictedAccountsScreen } from '@/features/moderation/RestrictedAccountsScreen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

export default function ModeratedAccountsRoute(): ReactNode {
  const type = zRestrictionType.safeParse(useLocalSearchParams().type).data;
  return type ? <RestrictedAccountsScreen type={type} /> : <NotFoundScreen />;
}
