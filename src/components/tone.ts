import type { Palette } from '@/theme/palette';

/** The colour roles of text and icons. */
export type Tone = keyof typeof TONE_CLASSES;

export const TONE_CLASSES = {
  default: 'text-foreground',
  muted: 'text-foregroundMuted',
  accent: 'text-accentText',
  like: 'text-like',
  repost: 'text-repost',
  danger: 'text-danger',
  inverse: 'text-background',
  onAccent: 'text-onAccent',
  onMedia: 'text-white',
  onWarning: 'text-black',
};

export function getToneColor(tone: Tone, colors: Palette): string {
  const toneColors: Record<Tone, string> = {
    default: colors.foreground,
    muted: colors.foregroundMuted,
    accent: colors.accentText,
    like: colors.like,
    repost: colors.repost,
    danger: colors.danger,
    inverse: colors.background,
    onAccent: colors.onAccent,
    onMedia: '#FFFFFF',
    onWarning: '#000000',
  };
  return toneColors[tone];
}
