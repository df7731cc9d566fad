const path = require('node:path');

const COLOR_TOKENS = [
  'background',
  'surfaceRaised',
  'surfaceSubtle',
  'control',
  'border',
  'foreground',
  'foregroundMuted',
  'like',
  'repost',
  'danger',
  'accent',
  'accentTint',
  'accentText',
  'onAccent',
];

function scaleFontSize(fontSizePx, lineHeightPx) {
  return [fontSizePx, lineHeightPx].map((sizePx) => `calc(${sizePx}px * var(--text-scale))`);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: { preflight: false },
  // `motion-safe` never matches on a phone: nativewind evaluates only the feature's boolean form.
  plugins: [
    ({ addVariant }) => addVariant('motion-allowed', '@media not (prefers-reduced-motion)'),
  ],
  theme: {
    fontFamily: {
      medium: 'Nunito_500Medium',
      semibold: 'Nunito_600SemiBold',
      bold: 'Nunito_700Bold',
      extrabold: 'Nunito_800ExtraBold',
    },
    // A weight is a font family of its own: `fontWeight` does not select a bundled font file.
    fontWeight: {},
    fontSize: {
      display: scaleFontSize(32, 38),
      title: scaleFontSize(24, 30),
      large: scaleFontSize(19, 26),
      heading: scaleFontSize(17, 22),
      body: scaleFontSize(16, 22),
      small: scaleFontSize(14, 20),
      caption: scaleFontSize(13, 18),
      badge: scaleFontSize(11, 15),
    },
    extend: {
      colors: {
        ...Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--${token})`])),
        scrim: 'rgba(8, 16, 20, 0.72)',
        warning: '#FFD666',
      },
      borderRadius: { field: '12px', card: '14px', bubble: '18px', sheet: '22px' },
      maxWidth: { readable: '680px' },
    },
  },
};
