import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { mapActor } from '../actor/actor.mapper.js';
import { isBlocked } from '../moderation/actor-decision.js';
import type { ProfileView } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { decideLabels } from '../moderation/post-decision.js';
import type { ViewMode } from '../moderation/post-decision.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import { splitEmbedView } from './embed-view.js';
import type { EmbeddedRecordView } from './embed-view.js';
import { mapPostContent } from './post-content.mapper.js';
import { parsePostRecord } from './post-record.js';
import type { RecordEmbed } from './post.validation.js';

const { viewBlocked, viewDetached, viewNotFound, viewRecord } = app.bsky.embed.record;
const { generatorView } = app.bsky.feed.defs;
const { listView, starterPackViewBasic } = app.bsky.graph.defs;

const starterPackRecordSchema = z.object({ name: z.string(), description: z.string().optional() });

type CollectionKind = Extract<RecordEmbed, { type: 'collection' }>['kind'];
type CollectionView = Pick<
  app.bsky.graph.defs.ListView,
  'uri' | 'name' | 'description' | 'avatar' | 'labels'
> & { creator: ProfileView };

function mapQuote(
  view: app.bsky.embed.record.ViewRecord,
  moderation: ModerationContext,
  viewMode: ViewMode,
): RecordEmbed {
  if (isBlocked(view.author)) return { type: 'unavailable', reason: 'blocked' };
  const record = parsePostRecord(view.value);
  if (!record) return { type: 'unknown' };

  const { mediaView } = splitEmbedView(view.embeds?.[0]);
  const post = mapPostContent({ view, record, mediaView }, moderation, viewMode);
  return post ? { type: 'quote', post } : { type: 'unavailable', reason: 'moderated' };
}

function mapCollection(
  kind: CollectionKind,
  { uri, name, description = '', avatar, creator, labels = [] }: CollectionView,
  moderation: ModerationContext,
): RecordEmbed {
  if (isBlocked(creator)) return { type: 'unavailable', reason: 'blocked' };
  const labelDecision = decideLabels({ author: creator, labels }, moderation);
  if (labelDecision === 'omit') return { type: 'unavailable', reason: 'moderated' };

  return {
    type: 'collection',
    kind,
    uri,
    name: stripBidiControls(name),
    description,
    avatarUrl: labelDecision ? undefined : avatar,
    creator: mapActor(creator, moderation),
  };
}

export function mapRecordEmbed(
  view: EmbeddedRecordView,
  moderation: ModerationContext,
  viewMode: ViewMode,
): RecordEmbed {
  if (viewRecord.isTypeOf(view)) return mapQuote(view, moderation, viewMode);
  if (viewNotFound.isTypeOf(view)) return { type: 'unavailable', reason: 'deleted' };
  if (viewBlocked.isTypeOf(view)) return { type: 'unavailable', reason: 'blocked' };
  if (viewDetached.isTypeOf(view)) return { type: 'unavailable', reason: 'detached' };
  if (listView.isTypeOf(view)) return mapCollection('list', view, moderation);
  if (generatorView.isTypeOf(view)) {
    return mapCollection('feed', { ...view, name: view.displayName }, moderation);
  }
  if (starterPackViewBasic.isTypeOf(view)) {
    const record = starterPackRecordSchema.safeParse(view.record).data;
    if (record) return mapCollection('starterPack', { ...view, ...record }, moderation);
  }
  return { type: 'unknown' };
}
