import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function TabStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
