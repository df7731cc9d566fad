import { countGraphemes } from './countGraphemes';

it('counts a family emoji, a flag and an accented letter as one character each', () => {
  expect(countGraphemes('👨‍👩‍👧‍👦🇵🇹e\u0301')).toBe(3);
});
