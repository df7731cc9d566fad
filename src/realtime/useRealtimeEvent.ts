import { useEffect, useEffectEvent } from 'react';
import type { ZodType } from 'zod';

import { useAccountScope } from '@/auth/AccountScope';

import { getRealtimeConnection } from './connection';

/** Calls `listener` for each `event` from the backend while the calling component is mounted. */
export function useRealtimeEvent<Payload>(
  event: string,
  schema: ZodType<Payload>,
  listener: (payload: Payload) => void,
): void {
  const connection = getRealtimeConnection(useAccountScope());
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () => connection.subscribe(event, schema, (payload) => handleEvent(payload)),
    [connection, event, schema],
  );
}
