import fc from 'fast-check';

import { formatAppUrl, formatWebUrl } from './formatLink';
import { parseLink, parseWebUrl } from './parseLink';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const actor = 'mira.example.com';
const recordKey = '3kaaa';
const post = { type: 'post', actor, recordKey };
const postPath = `profile/${actor}/post/${recordKey}`;

describe.each(['https://bsky.app/', 'dogear://', 'dogear:///'])('after %s', (prefix) => {
  it.each([
    [`profile/${actor}`, { type: 'profile', actor }],
    [postPath, post],
    [`${postPath}/`, post],
    [`${postPath}?ref_src=embed#top`, post],
    [`${postPath}/liked-by`, post],
    [`${postPath}/reposted-by`, post],
    [`${postPath}/quotes`, post],
    [`${postPath}/image`, post],
    [`${postPath}/edit-history`, post],
    ['profile/@Mira.Example.com/post/3kaaa', post],
    ['profile/did:plc:abc123/post/3kaaa', { ...post, actor: 'did:plc:abc123' }],
    ['profile/did%3Aplc%3Aabc123/post/3kaaa', { ...post, actor: 'did:plc:abc123' }],
    [`profile/${actor}/feed/3kaaa`, { type: 'feed', actor, recordKey }],
    [`profile/${actor}/lists/3kaaa`, { type: 'list', actor, recordKey }],
    [`starter-pack/${actor}/3kaaa`, { type: 'starterPack', actor, recordKey }],
    [`start/${actor}/3kaaa`, { type: 'starterPack', actor, recordKey }],
    ['hashtag/%E5%85%AC%E5%9C%92', { type: 'hashtag', tag: '公園' }],
    [`hashtag/maps?author=${actor}`, { type: 'hashtag', tag: 'maps', author: actor }],
    ['search?q=tea+%26+cake', { type: 'search', query: 'tea & cake' }],
    ['topic?value=Night%20trains', { type: 'search', query: 'Night trains' }],
    ['topic/Night%20trains', { type: 'search', query: 'Night trains' }],
    ['chat/Ab3dE6g', { type: 'invite', code: 'Ab3dE6g' }],
    ['messages/3kwenjcjdzt2b', { type: 'conversation', convoId: '3kwenjcjdzt2b' }],
    ['intent/compose?text=Hello%0Athere', { type: 'compose', text: 'Hello\nthere' }],
    ['starter-pack-short/Xy12', { type: 'shortLink', code: 'Xy12' }],
  ])('parses %s', (path, expected) => {
    expect(parseLink(prefix + path)).toEqual(expected);
  });

  it.each([
    '',
    'settings',
    'profile',
    'profile/nodot',
    `profile/${actor}/post`,
    `${postPath}/unknown`,
    'hashtag/%E5%85',
    'chat/short',
    'messages/inbox',
    'intent/verify-email',
  ])('rejects "%s"', (path) => {
    expect(parseLink(prefix + path)).toBeUndefined();
  });
});

it.each([
  `bsky.app/${postPath}`,
  `HTTP://WWW.BSKY.APP/${postPath}`,
  ` \u202Ahttps://bsky.app/${postPath}\u202C\n`,
  `https://go.bsky.app/redirect?u=${encodeURIComponent(`https://bsky.app/${postPath}`)}`,
])('parses %j as the post', (text) => {
  expect(parseLink(text)).toEqual(post);
});

it('parses a go.bsky.app link as a short link', () => {
  expect(parseLink('https://go.bsky.app/Xy12')).toEqual({ type: 'shortLink', code: 'Xy12' });
});

it.each([
  `https://bsky.app.example.com/${postPath}`,
  `https://bsky.app@example.com/${postPath}`,
  `https://notbsky.app/${postPath}`,
  `ftp://bsky.app/${postPath}`,
  'https://go.bsky.app/redirect?u=https://example.com',
])('rejects %s, which leads to another site', (url) => {
  expect(parseLink(url)).toBeUndefined();
});

it.each(['javascript:alert(1)', 'https://go.bsky.app/redirect?u=javascript:alert(1)'])(
  'finds no web URL in %s',
  (url) => {
    expect(parseWebUrl(url)).toBeUndefined();
  },
);

describe('properties', () => {
  const actorArbitrary = fc.oneof(fc.domain(), fc.stringMatching(/^did:plc:[a-z2-7]{24}$/));
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const tidArbitrary = fc.stringMatching(/^3[a-z2-7]{12}$/);
  const linkArbitrary = fc.oneof(
    fc.record({ type: fc.constant('profile'), actor: actorArbitrary }),
    fc.record({
      type: fc.constantFrom('post', 'feed', 'list', 'starterPack'),
      actor: actorArbitrary,
      recordKey: tidArbitrary,
    }),
    fc.record({
      type: fc.constant('hashtag'),
      tag: fc.oneof(fc.string(), textArbitrary).map((text) => `a${text}`),
      author: fc.option(actorArbitrary, { nil: undefined }),
    }),
    fc.record({ type: fc.constant('search'), query: fc.oneof(fc.string(), textArbitrary) }),
    fc.record({ type: fc.constant('compose'), text: textArbitrary }),
    fc.record({ type: fc.constant('conversation'), convoId: tidArbitrary }),
    fc.record({
      type: fc.constantFrom('invite', 'shortLink'),
      code: fc.stringMatching(/^[A-Za-z0-9]{7,10}$/),
    }),
  );

  it.each([formatWebUrl, formatAppUrl])('parses the result of %p as the same link', (formatUrl) => {
    fc.assert(
      fc.property(linkArbitrary, (link) => {
        expect(parseLink(formatUrl(link))).toEqual(link);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects every link on another host', () => {
    fc.assert(
      fc.property(linkArbitrary, fc.domain(), (link, host) => {
        expect(parseLink(formatWebUrl(link).replace('bsky.app', host))).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('throws for no text', () => {
    const prefixArbitrary = fc.constantFrom('', 'dogear://', 'bsky.app/hashtag/', 'go.bsky.app/');
    const suffixArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(prefixArbitrary, suffixArbitrary, (prefix, suffix) => {
        expect(() => parseLink(prefix + suffix)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
