import { Dimensions } from 'react-native';
import { z } from 'zod';

import { createUuid } from '@/utils/uuid';

import { memoizeByDevice } from './instanceCache';
import { createPersistedStore } from './persistedStore';

const MIN_TABLET_SIDE_PT = 600;

export const getDeviceId = memoizeByDevice(() => {
  const store = createPersistedStore({
    key: 'device',
    schema: z.object({ deviceId: z.string().optional() }),
    initialState: {},
  });
  const deviceId = store.getState().deviceId ?? createUuid();
  store.setState({ deviceId });
  return deviceId;
});

export function getDeviceType(): 'phone' | 'tablet' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE_PT ? 'tablet' : 'phone';
}
