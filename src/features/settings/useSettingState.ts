import { useAccountScope } from '@/auth/AccountScope';
import { useSetting } from '@/hooks/useSetting';
import { updateSettings } from '@/storage/settings';
import type { Settings } from '@/storage/settings';

/** Like `useState`, for one setting of the current account. */
export function useSettingState<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { did } = useAccountScope();
  return [useSetting(name), (value) => updateSettings(did, { [name]: value })];
}
