import { parseAccentHex } from './parseAccentHex';

describe('parseAccentHex', () => {
  it.each([
    '#3366cc',
    '3366CC',
    ' #36c\n',
    '#3366cc80',
    '#3366cc;',
    '\u202A＃３３６６ＣＣ\u202C',
    'rgb(51, 102, 204)',
  ])('reads %j as #3366CC', (text) => {
    expect(parseAccentHex(text)).toBe('#3366CC');
  });

  it.each(['', '#12345', 'sky'])('rejects %j', (text) => {
    expect(parseAccentHex(text)).toBeUndefined();
  });
});
