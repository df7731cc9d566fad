import { colord, extend } from 'colord';
import type { Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export const ACCENT_PRESETS = {
  Sky: '#52BAD7',
  Iris: '#8E9BFF',
  Mint: '#4CC99A',
  Honey: '#F5B942',
  Coral: '#FF8A66',
  Rose: '#F283B6',
};

const MIN_TEXT_CONTRAST = 4.5;
const MIN_FILL_CONTRAST = 1.5;
const LIGHTNESS_STEP = 0.02;
const LIGHT_TINT_PERCENT = 10;
const DARK_TINT_PERCENT = 13;
/** A darkened accent looks grey without more saturation. */
const LIGHT_TEXT_SATURATION_FACTOR = 1.15;
const DARK_TEXT_LIGHTNESS_GAIN = 0.065;
const ON_LIGHT_ACCENT = '#062730';

const DARK_TEXT_COLORS = {
  foreground: '#EDF4F6',
  foregroundMuted: '#97ADB6',
  like: '#FF7597',
  repost: '#4FD196',
  danger: '#FF8085',
};

const BASE_COLORS = {
  light: {
    background: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    surfaceSubtle: '#F7F8F8',
    control: '#F1F3F4',
    border: '#DCEBF0',
    foreground: '#1B2A30',
    foregroundMuted: '#566F79',
    like: '#C92A54',
    repost: '#167A4B',
    danger: '#CC2F35',
  },
  dim: {
    background: '#131D22',
    surfaceRaised: '#1B282E',
    surfaceSubtle: '#17232A',
    control: '#22323A',
    border: '#273840',
    ...DARK_TEXT_COLORS,
  },
  black: {
    background: '#000000',
    surfaceRaised: '#12181B',
    surfaceSubtle: '#090D0F',
    control: '#171F23',
    border: '#1E282D',
    ...DARK_TEXT_COLORS,
  },
};

export type ThemeName = keyof typeof BASE_COLORS;
type BaseColors = (typeof BASE_COLORS)[ThemeName];
export type Palette = BaseColors &
  Record<'accent' | 'accentTint' | 'accentText' | 'onAccent', string>;

function hasTextContrast(color: Colord, otherColors: string[]): boolean {
  // Measured on the rounded hex value, which is what gets drawn.
  const drawnColor = colord(color.toHex());
  return otherColors.every((other) => drawnColor.contrast(other) >= MIN_TEXT_CONTRAST);
}

/** Changes the lightness of `hex` by `step` until it is readable on every surface. */
function adjustForContrast(hex: string, surfaces: string[], step: number): string {
  let color = colord(hex);
  for (let change = 0; change < 1 && !hasTextContrast(color, surfaces); change += LIGHTNESS_STEP) {
    color = color.lighten(step);
  }
  return color.toHex();
}

/** Moves an accent that would vanish on `background`, such as black on black, away from it. */
function deriveAccent(accentHex: string, background: string): string {
  const step = colord(background).isLight() ? -LIGHTNESS_STEP : LIGHTNESS_STEP;
  let color = colord(accentHex);
  while (color.contrast(background) < MIN_FILL_CONTRAST) {
    color = colord(color.lighten(step).toHex());
  }
  return color.toHex();
}

/** Returns the strongest tint on which every text colour stays readable. */
function deriveTint(base: BaseColors, accent: string, maxPercent: number): string {
  const textColors = [base.foregroundMuted, base.like, base.repost, base.danger];
  for (let percent = maxPercent; percent > 0; percent -= 1) {
    const tint = colord(base.background).mix(accent, percent / 100, 'rgb');
    if (hasTextContrast(tint, textColors)) return tint.toHex();
  }
  return base.background;
}

function deriveAccentText(accent: string, surfaces: string[], isLightTheme: boolean): string {
  if (!isLightTheme) {
    const lightened = colord(accent).lighten(DARK_TEXT_LIGHTNESS_GAIN);
    return adjustForContrast(lightened.toHex(), surfaces, LIGHTNESS_STEP);
  }
  const hsl = colord(accent).toHsl();
  const saturated = colord({ ...hsl, s: hsl.s * LIGHT_TEXT_SATURATION_FACTOR });
  return adjustForContrast(saturated.toHex(), surfaces, -LIGHTNESS_STEP);
}

function deriveOnAccent(accent: string): string {
  if (hasTextContrast(colord('#FFFFFF'), [accent])) return '#FFFFFF';
  return adjustForContrast(ON_LIGHT_ACCENT, [accent], -LIGHTNESS_STEP);
}

/** Derives the accent tokens from any hex colour so that all text reaches a contrast of 4.5:1. */
export function createPalette(themeName: ThemeName, accentHex: string): Palette {
  const base = BASE_COLORS[themeName];
  const accent = deriveAccent(accentHex, base.background);
  const isLightTheme = themeName === 'light';
  const accentTint = deriveTint(
    base,
    accent,
    isLightTheme ? LIGHT_TINT_PERCENT : DARK_TINT_PERCENT,
  );
  const surfaces = [base.background, base.surfaceRaised, base.control, accentTint];

  return {
    ...base,
    accent,
    accentTint,
    accentText: deriveAccentText(accent, surfaces, isLightTheme),
    onAccent: deriveOnAccent(accent),
  };
}
