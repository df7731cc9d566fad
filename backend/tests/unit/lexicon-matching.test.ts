import { app } from '@bsky/sdk/lexicons';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { matchesLexicon } from '../../src/network/lexicon-matching.js';

const { postView } = app.bsky.feed.defs;

const image = {
  thumb: 'https://cdn.example.com/1',
  fullsize: 'https://cdn.example.com/2',
  alt: '',
};
const author = { did: 'did:web:mira.example.com', handle: 'mira.example.com' };
const view = {
  uri: `at://${author.did}/app.bsky.feed.post/3kaaa`,
  cid: 'bafyreidfayvfuwqa7qlnopdjiqrxzs6blmoeu4rujcjtnci5beludirz2a',
  author,
  record: { text: 'Hello' },
  indexedAt: '2027-01-02T10:00:00.000Z',
};

function buildImagesEmbed(images) {
  return { $type: 'app.bsky.embed.images#view', images };
}

describe('matchesLexicon', () => {
  it.each([
    ['a string over its limit', { author: { ...author, displayName: 'é'.repeat(1000) } }],
    ['an array over its limit', { embed: buildImagesEmbed(Array(9).fill(image)) }],
    ['an unknown field', { poll: {} }],
    ['an unknown member of an open union', { embed: { $type: 'app.bsky.embed.poll#view' } }],
  ])('accepts %s', (_input, fields) => {
    expect(matchesLexicon(postView, { ...view, ...fields })).toBe(true);
  });

  it.each([
    ['a missing field', { author: undefined }],
    ['a malformed time', { indexedAt: 'yesterday' }],
    ['a malformed DID', { author: { ...author, did: '../settings' } }],
    ['a malformed item in a member of a union', { embed: buildImagesEmbed([image, {}]) }],
    ['another $type', { $type: 'app.bsky.feed.defs#blockedPost' }],
  ])('rejects %s', (_input, fields) => {
    expect(matchesLexicon(postView, { ...view, ...fields })).toBe(false);
  });

  it('agrees with the SDK about values within the size limits', () => {
    const key = fc.constantFrom('author', 'embed', 'labels', 'viewer', 'likeCount', 'indexedAt');
    const property = fc.property(key, fc.jsonValue(), (fieldName, value) => {
      const candidate = { ...view, [fieldName]: value };

      expect(matchesLexicon(postView, candidate)).toBe(
        postView.matches(candidate, { strict: false }),
      );
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
