import { z } from 'zod';

import { timestampSchema } from '../../../shared/common.validation.js';
import { HttpError } from '../../../shared/errors/http-error.js';

/** Devices store cursors without expiry, so a change of format needs a new version. */
const CURSOR_VERSION = 1;
const MAX_CHECKPOINT_COUNT = 20;

/** Names an item. `sortedAt` still locates the point after the item is deleted or filtered. */
const pointSchema = z.object({ itemKey: z.string().optional(), sortedAt: timestampSchema });

/** A network cursor, with the lowest sort time and the count of unfiltered items above it. */
const checkpointSchema = z.object({
  cursor: z.string().min(1),
  sortedAt: timestampSchema,
  itemCount: z.int().nonnegative(),
});

const scanStateSchema = z.object({
  /** Newest first. The scan starts at the last one, or at the top if there is none. */
  checkpoints: z.array(checkpointSchema).max(MAX_CHECKPOINT_COUNT),
  /** The last item that earlier requests of this scan read and discarded. */
  lastSkippedItem: pointSchema.optional(),
  /** The network cursor that returned nothing, which caused a restart from the top. */
  suspectedEndCursor: z.string().optional(),
});

const olderRequestSchema = z.object({
  type: z.literal('older'),
  scan: scanStateSchema,
  /** The oldest item of the app's window. Omitted for the top page. */
  edge: pointSchema.optional(),
});

const newerRequestSchema = z.object({
  type: z.literal('newer'),
  scan: scanStateSchema,
  /** The newest item of the app's window or, if `includesEdge`, the item directly above it. */
  edge: pointSchema,
  includesEdge: z.boolean().optional(),
  /** The overlap stays above this sort time, so that it holds no item from below the window. */
  overlapLimit: timestampSchema.optional(),
  isHistoryTruncated: z.boolean().optional(),
});

const positionRequestSchema = z.object({
  type: z.literal('position'),
  scan: scanStateSchema,
  position: pointSchema,
});

const cursorPayloadSchema = z.object({
  version: z.literal(CURSOR_VERSION),
  request: z.discriminatedUnion('type', [
    olderRequestSchema,
    newerRequestSchema,
    positionRequestSchema,
  ]),
});

export type TimelinePoint = z.infer<typeof pointSchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type ScanState = z.infer<typeof scanStateSchema>;
export type OlderRequest = z.infer<typeof olderRequestSchema>;
export type NewerRequest = z.infer<typeof newerRequestSchema>;
export type PositionRequest = z.infer<typeof positionRequestSchema>;
export type TimelineRequest = OlderRequest | NewerRequest | PositionRequest;

/** Serializes `request` with its nearest checkpoints. The server keeps no state for a cursor. */
export function encodeCursor(request: TimelineRequest): string {
  const checkpoints = request.scan.checkpoints.slice(-MAX_CHECKPOINT_COUNT);
  const payload = {
    version: CURSOR_VERSION,
    request: { ...request, scan: { ...request.scan, checkpoints } },
  };
  return Buffer.from(JSON.stringify(payload)).toString('base64url');
}

export function decodeCursor(cursor: string): TimelineRequest {
  try {
    const payload: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return cursorPayloadSchema.parse(payload).request;
  } catch {
    throw new HttpError(400, 'INVALID_CURSOR', 'cursor is not a cursor of the Following feed');
  }
}
