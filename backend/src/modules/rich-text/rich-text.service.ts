import pMap from 'p-map';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { describeTextLimit, isWithinTextLimit } from '../../shared/limited-text.js';
import { joinSegments, mapRichText } from './rich-text.mapper.js';
import type { RichText } from './rich-text.mapper.js';
import type { TextSegment } from './rich-text.validation.js';

const RESOLUTION_CONCURRENCY = 5;

export function assertTextFits(segments: readonly TextSegment[], maxGraphemeCount: number): void {
  if (!isWithinTextLimit(joinSegments(segments), maxGraphemeCount)) {
    throw new HttpError(400, 'TEXT_TOO_LONG', describeTextLimit(maxGraphemeCount));
  }
}

/**
 * Builds the `text` and `facets` of a post or message. A mention of an unknown handle stays plain
 * text; any other resolution failure rejects, so that an outage does not drop a mention.
 */
export async function buildRichText(
  account: AccountContext,
  segments: readonly TextSegment[],
): Promise<RichText> {
  const resolvedSegments = await pMap(
    segments,
    async (segment) => {
      if (segment.type !== 'mention' || segment.did) return segment;
      return { ...segment, did: await account.app.network.resolveHandle(segment.text) };
    },
    { concurrency: RESOLUTION_CONCURRENCY },
  );
  return mapRichText(resolvedSegments);
}
