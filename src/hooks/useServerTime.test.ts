import { renderHook } from '@testing-library/react-native';

import { recordServerTime } from '@/api/serverClock';
import { HOUR_MS } from '@/utils/durations';
import { formatAge } from '@/utils/formatTime';

import { useServerTime } from './useServerTime';

it.each([
  ['3 hours fast', -3],
  ['2 days slow', 48],
])("keeps a post's age right on a device that is %s", (_description, offsetHours) => {
  const serverTimeMs = Date.now() + offsetHours * HOUR_MS;
  const createdAt = new Date(serverTimeMs - 2.5 * HOUR_MS).toISOString();
  recordServerTime(serverTimeMs, Date.now());

  const { result } = renderHook(useServerTime);

  expect(formatAge(createdAt, result.current)).toBe('2h');
});
