import fc from 'fast-check';

import { countUtf8Bytes } from './countUtf8Bytes';
import { parseRichText } from './parseRichText';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };

/** The target of each link, the name of each tag and the text of each mention. */
function listValues(text) {
  return parseRichText(text)
    .filter(({ type }) => type !== 'text')
    .map((segment) => segment.uri ?? segment.tag ?? segment.text);
}

describe('parseRichText', () => {
  it.each([
    ['cafe\u0301 @mira.example.com', 'mention', [7, 24]],
    ['🦊 see example.com', 'link', [9, 20]],
  ])('splits %s so that its %s spans the bytes %j', (text, type, expectedRange) => {
    const [prefix, segment] = parseRichText(text);

    expect(segment.type).toBe(type);
    expect([prefix.text, prefix.text + segment.text].map(countUtf8Bytes)).toEqual(expectedRange);
  });

  it.each([
    ["example.com's menu", 'https://example.com'],
    ['https://example.org*', 'https://example.org'],
    ['(see example.com/a).', 'https://example.com/a'],
    ['“https://example.com/a”', 'https://example.com/a'],
    ['見てhttps://example.com/a。次は', 'https://example.com/a'],
    ['（https://example.com/a）です', 'https://example.com/a'],
    ['見てexample.comです', 'https://example.com'],
    ['https://example.com/a، نعم', 'https://example.com/a'],
    ['\u202Aexample.com/a\u202C', 'https://example.com/a'],
    ['wait...example.com', 'https://example.com'],
    ['(https://example.org/wiki/Fox_(animal))', 'https://example.org/wiki/Fox_(animal)'],
    ['https://example.org/wiki/猫', 'https://example.org/wiki/猫'],
    ['https://example.com/watch?v=a_b-', 'https://example.com/watch?v=a_b-'],
    ['https://example.com/@mira.example.com/#top', 'https://example.com/@mira.example.com/#top'],
    ['Http://example.com:8080/', 'http://example.com:8080/'],
    ['https://пример.рф', 'https://пример.рф'],
    ['München.de!', 'https://München.de'],
  ])('finds one link in %s', (text, expectedUri) => {
    expect(listValues(text)).toEqual([expectedUri]);
  });

  it.each([
    ['(#gardens are fun)', ['gardens']],
    ['#5kfun #2031', ['5kfun']],
    ['散歩\u3000#公園\u3000＃猫', ['公園', '猫']],
    ['「#公園」、散歩', ['公園']],
    ['#حديقة، نعم', ['حديقة']],
    ['#बगीचा।', ['बगीचा']],
    ["#one,#two... #Lisbon's", ['one', 'two', 'Lisbon']],
    ['#covid-19 #node.js #👩‍🌾', ['covid-19', 'node.js', '👩‍🌾']],
    ['$ACME is $5', ['$ACME']],
  ])('finds the tags in %s', (text, expectedTags) => {
    expect(listValues(text)).toEqual(expectedTags);
  });

  it.each([
    '(@mira.example.com)',
    "@mira.example.com's",
    'Hi @mira.example.com.',
    '「@mira.example.comさん」',
  ])('finds one mention in %s', (text) => {
    expect(listValues(text)).toEqual(['@mira.example.com']);
  });

  it.each([
    'mira.me@mail.example.com',
    '@mira@social.example.com',
    '@mira',
    'notes.txt and node.js',
    'The end.It was 3.14',
    'javascript:alert(1) ftp://example.com',
    'C# and issue#five',
    '#\uFE0F\u20E3',
    `#${'a'.repeat(65)}`,
  ])('leaves %s as plain text', (text) => {
    expect(parseRichText(text)).toEqual([{ type: 'text', text }]);
  });

  it('splits any text into whole characters that concatenate to it', () => {
    const syntax = fc.constantFrom(
      '@',
      '#',
      '＃',
      '$',
      'https://',
      'example',
      '.com',
      '.',
      '/',
      '(',
      ')',
      ' ',
      "'s",
    );
    const text = fc.string({
      unit: fc.oneof(syntax, fc.string({ unit: 'grapheme', maxLength: 2 })),
      size: 'medium',
    });

    fc.assert(
      fc.property(text, (input) => {
        const texts = parseRichText(input).map((segment) => segment.text);

        expect(texts.join('')).toBe(input);
        expect(texts.filter((segmentText) => !segmentText || !segmentText.isWellFormed())).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds the same values whatever punctuation surrounds them', () => {
    const token = fc.constantFrom(
      'example.com',
      'https://example.org/a?b=c',
      '@mira.example.com',
      '#gardens',
      '＃猫',
    );
    const opening = fc.constantFrom('', ...'([“«「（¿*"');
    const closing = fc.string({
      unit: fc.constantFrom(...')]”»」）?!.,;:。、…؟।*"'),
      maxLength: 3,
    });

    fc.assert(
      fc.property(fc.array(fc.tuple(opening, token, closing)), (words) => {
        const text = words.map((parts) => parts.join('')).join(' ');

        expect(listValues(text)).toEqual(words.flatMap(([, bareToken]) => listValues(bareToken)));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
