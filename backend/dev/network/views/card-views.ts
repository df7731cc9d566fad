import type { $Typed } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { buildImageUrl } from '../cdn/cdn-urls.js';
import type { RecordOf, StoredRecord } from '../state/stored-record.js';
import { countEngagement } from './engagement.js';
import { listRecordLabels } from './label-views.js';
import { buildProfileView, buildProfileViewBasic } from './profile-views.js';
import type { ViewContext } from './view-context.js';

type CardFields = Pick<
  app.bsky.labeler.defs.LabelerView,
  'uri' | 'cid' | 'creator' | 'labels' | 'indexedAt'
>;

/** Builds the fields that feed generator, list, starter pack and labeler views share. */
export function buildCardFields(context: ViewContext, record: StoredRecord): CardFields {
  return {
    uri: record.uri,
    cid: record.cid,
    creator: buildProfileView(context, record.did),
    labels: listRecordLabels(context, record),
    indexedAt: record.indexedAt,
  };
}

export function buildGeneratorView(
  context: ViewContext,
  generator: RecordOf<'app.bsky.feed.generator'>,
): $Typed<app.bsky.feed.defs.GeneratorView> {
  const { state, viewer } = context;
  const { did, displayName, description, descriptionFacets, avatar } = generator.value;
  return app.bsky.feed.defs.generatorView.build({
    ...buildCardFields(context, generator),
    did,
    displayName,
    description,
    descriptionFacets,
    avatar: avatar && buildImageUrl(state, 'avatar', avatar),
    likeCount: countEngagement(state, generator.uri).likeCount,
    viewer: viewer && {
      like: state.records.findRelation('app.bsky.feed.like', viewer.did, generator.uri)?.uri,
    },
  });
}

export function buildListView(
  context: ViewContext,
  list: RecordOf<'app.bsky.graph.list'>,
): $Typed<app.bsky.graph.defs.ListView> {
  const { name, purpose, description, descriptionFacets, avatar } = list.value;
  return app.bsky.graph.defs.listView.build({
    ...buildCardFields(context, list),
    name,
    purpose,
    description,
    descriptionFacets,
    avatar: avatar && buildImageUrl(context.state, 'avatar', avatar),
    listItemCount: context.state.records.countBySubject('app.bsky.graph.listitem', list.uri),
  });
}

export function buildStarterPackView(
  context: ViewContext,
  starterPack: RecordOf<'app.bsky.graph.starterpack'>,
): $Typed<app.bsky.graph.defs.StarterPackViewBasic> {
  const { did, value } = starterPack;
  return app.bsky.graph.defs.starterPackViewBasic.build({
    ...buildCardFields(context, starterPack),
    creator: buildProfileViewBasic(context, did),
    record: value,
    listItemCount: context.state.records.countBySubject('app.bsky.graph.listitem', value.list),
  });
}
