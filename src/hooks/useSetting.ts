import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { getSettingsStore } from '@/storage/settings';
import type { Settings } from '@/storage/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { did } = useAccountScope();
  return useStore(getSettingsStore(did), (settings) => settings[name]);
}
