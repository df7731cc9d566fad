import { z } from 'zod';

import type { Profile } from '@/api/generated/types.gen';
import type { LocalImage } from '@/services/convertImage';
import { buildLimitedTextSchema } from '@/utils/limitedText';

export const MAX_GRAPHEME_COUNTS = { displayName: 64, description: 256 };

/** Undefined keeps the current image, and null removes it. */
const imageChangeSchema = z.custom<LocalImage>().nullish();

export const profileFormSchema = z.object({
  displayName: buildLimitedTextSchema(MAX_GRAPHEME_COUNTS.displayName),
  description: buildLimitedTextSchema(MAX_GRAPHEME_COUNTS.description),
  avatar: imageChangeSchema,
  banner: imageChangeSchema,
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type TextFieldName = keyof typeof MAX_GRAPHEME_COUNTS;
export type ImageFieldName = 'avatar' | 'banner';

export function getInitialValues({ displayName, handle, description }: Profile): ProfileFormValues {
  // The backend substitutes the handle for an empty display name.
  return { displayName: displayName === handle ? '' : displayName, description };
}
