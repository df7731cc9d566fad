import { isHandleString, XrpcResponseError } from '@atproto/lex';
import { com } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import type { AccountContext } from '../../shared/context.js';
import { stripBidiControls } from './bidi-controls.js';
import { mapRichText } from './rich-text.mapper.js';
import type { RichText } from './rich-text.mapper.js';
import type { TextSegment } from './rich-text.validation.js';

const RESOLUTION_CONCURRENCY = 5;

async function resolveMention(account: AccountContext, text: string): Promise<string | undefined> {
  const handle = stripBidiControls(text).normalize('NFKC').replace(/^@/, '').toLowerCase();
  if (!isHandleString(handle)) return undefined;

  const result = await account.client.xrpcSafe(com.atproto.identity.resolveHandle, {
    params: { handle },
    service: null,
  });
  if (result.success) return result.body.did;
  if (result instanceof XrpcResponseError && result.status === 400) return undefined;
  throw result;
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
      return { ...segment, did: await resolveMention(account, segment.text) };
    },
    { concurrency: RESOLUTION_CONCURRENCY },
  );
  return mapRichText(resolvedSegments);
}
