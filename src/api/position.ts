import type { ApiClient } from './client';
import type { TimelinePosition } from './generated/types.gen';
import { zTimelinePosition } from './generated/zod.gen';

const PATH = '/position/following';

export function fetchPosition(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<TimelinePosition | null> {
  return api.request({ path: PATH, schema: zTimelinePosition.nullable(), signal });
}

/** Returns the record that the backend holds afterwards, which another device may have written. */
export function putPosition(
  api: ApiClient,
  body: TimelinePosition,
  signal?: AbortSignal,
): Promise<TimelinePosition> {
  return api.request({ method: 'PUT', path: PATH, body, schema: zTimelinePosition, signal });
}
