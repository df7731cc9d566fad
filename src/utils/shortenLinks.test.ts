import { parseRichText } from './parseRichText';
import { shortenLinks } from './shortenLinks';

describe('shortenLinks', () => {
  it('shortens a link of 340 characters and keeps its target', () => {
    const uri = `https://example.com/${'a'.repeat(320)}`;

    expect(shortenLinks(parseRichText(uri))).toEqual([
      { type: 'link', text: 'example.com/aaaaaaaaaaaa...', uri },
    ]);
  });

  it.each([
    ['https://example.com/', 'example.com'],
    ['http://example.com/fifteen-chars1', 'example.com/fifteen-chars1'],
  ])('shows %s as %s', (text, expectedText) => {
    expect(shortenLinks(parseRichText(text))[0].text).toBe(expectedText);
  });
});
