import { com } from '@bsky/sdk/lexicons';

import type { StoredRecord } from '../state/stored-record.js';
import type { ViewContext } from './view-context.js';

type Label = com.atproto.label.defs.Label;

/** Lists the labels on `subject`, a URI or DID, from the labelers that the request accepts. */
export function listLabelerLabels({ state, labelerDids }: ViewContext, subject: string): Label[] {
  return state.labelsBySubject.get(subject)?.filter(({ src }) => labelerDids.includes(src)) ?? [];
}

function listSelfLabels({ did, uri, cid, indexedAt, value: { labels } }: StoredRecord): Label[] {
  if (!labels || !com.atproto.label.defs.selfLabels.matches(labels)) return [];
  return labels.values.map(({ val }) => ({ src: did, uri, cid, val, cts: indexedAt }));
}

export function listRecordLabels(context: ViewContext, record: StoredRecord): Label[] {
  return [...listLabelerLabels(context, record.uri), ...listSelfLabels(record)];
}
