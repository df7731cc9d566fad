import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { stripBidiControls } from '../../src/modules/rich-text/bidi-controls.js';
import { mapRichText, mapSegments } from '../../src/modules/rich-text/rich-text.mapper.js';

const PARAMETERS = { seed: 20270109, numRuns: 300 };
const LINK_URI = 'https://example.com';
const textArbitrary = fc.string({ unit: 'binary', minLength: 1 });

function buildLinkFacet(byteStart, byteEnd, uri = LINK_URI) {
  return {
    index: { byteStart, byteEnd },
    features: [{ $type: 'app.bsky.richtext.facet#link', uri }],
  };
}

describe('mapSegments', () => {
  it.each([
    ['mid-character', buildLinkFacet(2, 6)],
    ['reversed', buildLinkFacet(7, 5)],
    ['out-of-bounds', buildLinkFacet(5, 8)],
    ['negative', buildLinkFacet(-1, 4)],
    ['non-HTTP', buildLinkFacet(5, 7, 'javascript:alert(1)')],
    ['unknown', { ...buildLinkFacet(5, 7), features: [{ $type: 'com.example.facet#bold' }] }],
    ['malformed', { index: null }],
  ])('drops a %s facet and keeps the text', (_kind, facet) => {
    expect(mapSegments('🌱 hi', [facet])).toEqual([{ type: 'text', text: '🌱 hi' }]);
  });

  it('sorts facets and drops one that overlaps its predecessor', () => {
    const facets = [buildLinkFacet(4, 6), buildLinkFacet(1, 3), buildLinkFacet(0, 2)];

    expect(mapSegments('abcdef', facets)).toEqual([
      { type: 'link', text: 'ab', uri: LINK_URI },
      { type: 'text', text: 'cd' },
      { type: 'link', text: 'ef', uri: LINK_URI },
    ]);
  });

  it('preserves the text for any byte ranges', () => {
    const offsetArbitrary = fc.integer({ min: -2, max: 45 });
    const rangesArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary));
    const property = fc.property(textArbitrary, rangesArbitrary, (text, ranges) => {
      const facets = ranges.map((range) => buildLinkFacet(...range));

      const segments = mapSegments(text, facets);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('mapRichText', () => {
  it.each([
    ['cafe\u0301 ', { type: 'mention', text: '@mira.example.com', did: 'did:plc:mira' }, 7, 24],
    ['🦊 see ', { type: 'link', text: 'example.com', uri: LINK_URI }, 9, 20],
  ])('counts the UTF-8 bytes of %j', (prefix, segment, byteStart, byteEnd) => {
    const { facets } = mapRichText([{ type: 'text', text: prefix }, segment]);

    expect(facets).toMatchObject([{ index: { byteStart, byteEnd } }]);
  });

  it('keeps the whole target of a shortened link', () => {
    const uri = `${LINK_URI}/`.padEnd(340, 'a');

    const { facets } = mapRichText([{ type: 'link', text: 'example.com/aaaaaaaaaaaa...', uri }]);

    expect(facets[0].features[0].uri).toBe(uri);
  });

  it.each([
    { type: 'mention', text: '@unknown.test' },
    { type: 'link', text: 'call', uri: 'tel:123' },
    { type: 'tag', text: '#long', tag: 'a'.repeat(65) },
  ])('writes an invalid $type as plain text', (segment) => {
    expect(mapRichText([segment])).toEqual({ text: segment.text });
  });

  it('is inverted by mapSegments', () => {
    const featureArbitrary = fc.constantFrom(
      { type: 'link', uri: LINK_URI },
      { type: 'mention', did: 'did:plc:mira' },
      { type: 'tag', tag: '公園' },
    );
    const pairArbitrary = fc
      .tuple(textArbitrary, featureArbitrary, textArbitrary)
      .map(([prefix, feature, text]) => [
        { type: 'text', text: prefix },
        { ...feature, text },
      ]);
    const property = fc.property(fc.array(pairArbitrary), (pairs) => {
      const { text, facets } = mapRichText(pairs.flat());

      expect(mapSegments(text, facets)).toEqual(pairs.flat());
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('stripBidiControls', () => {
  it('removes every control and keeps right-to-left letters', () => {
    const controls = '\u061C\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069';

    expect(stripBidiControls(`حديقة${controls}`)).toBe('حديقة');
  });
});
