import { useWindowDimensions } from 'react-native';

import { getDeviceType } from '@/storage/deviceIdentity';

const MIN_RAIL_WIDTH_PT = 700;
const MIN_SPLIT_WIDTH_PT = 940;

/** `rail` moves the tabs to the side; `split` also puts a list and its detail side by side. */
export function useLayoutMode(): 'compact' | 'rail' | 'split' {
  const { width } = useWindowDimensions();
  if (getDeviceType() === 'phone' || width < MIN_RAIL_WIDTH_PT) return 'compact';
  return width < MIN_SPLIT_WIDTH_PT ? 'rail' : 'split';
}
