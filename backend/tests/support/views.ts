import { buildModerationContext } from '../../src/modules/moderation/moderation-context.js';

export const VIEWER_DID = 'did:plc:viewer';
export const LABELER_DID = 'did:plc:labeler';
export const INDEXED_AT = '2027-01-02T10:00:00.000Z';

export function buildProfileView(fields) {
  return { did: 'did:plc:mira', handle: 'mira.test', displayName: 'Mira', viewer: {}, ...fields };
}

export function buildPostView({ rkey = '3kaaa', author, record, ...fields } = {}) {
  const authorView = buildProfileView(author);
  return {
    $type: 'app.bsky.feed.defs#postView',
    uri: `at://${authorView.did}/app.bsky.feed.post/${rkey}`,
    cid: 'bafyreie5737gdxlw5i64vzichcalba3z2v5n6icifvx5xytvske7mr3hpm',
    author: authorView,
    record: { $type: 'app.bsky.feed.post', text: 'Hello', createdAt: INDEXED_AT, ...record },
    indexedAt: INDEXED_AT,
    viewer: {},
    ...fields,
  };
}

export function buildRecordEmbed(record) {
  return { $type: 'app.bsky.embed.record#view', record };
}

export function buildQuoteEmbed(fields) {
  const { record, ...view } = buildPostView({ rkey: '3kquoted', ...fields });
  return buildRecordEmbed({ ...view, $type: 'app.bsky.embed.record#viewRecord', value: record });
}

export function buildImagesEmbed(fields) {
  const image = { thumb: 'https://cdn.test/thumb', fullsize: 'https://cdn.test/full', alt: '' };
  return { $type: 'app.bsky.embed.images#view', images: [{ ...image, ...fields }] };
}

export function buildExternalEmbed(fields) {
  const external = { uri: 'https://example.com/', title: 'Title', description: '', ...fields };
  return { $type: 'app.bsky.embed.external#view', external };
}

export function buildLabel(value, fields) {
  return { src: LABELER_DID, uri: 'did:plc:mira', val: value, cts: INDEXED_AT, ...fields };
}

export function buildPreference(name, fields) {
  return { $type: `app.bsky.actor.defs#${name}`, ...fields };
}

export function buildMutedWordPreference(value, fields) {
  const word = { value, targets: ['content', 'tag'], actorTarget: 'all', ...fields };
  return buildPreference('mutedWordsPref', { items: [word] });
}

export function buildModeration(preferences = [], labelerViews = []) {
  return buildModerationContext({
    viewerDid: VIEWER_DID,
    preferences,
    labelerDids: [LABELER_DID],
    labelerViews,
  });
}
