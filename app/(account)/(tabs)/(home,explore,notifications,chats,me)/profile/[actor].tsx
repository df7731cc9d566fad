import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/features/profile/ProfileScreen';

export default function ProfileRoute(): ReactNode {
  const { actor } = useLocalSearchParams<{ actor: string }>();
  return <ProfileScreen actor={actor} />;
}
