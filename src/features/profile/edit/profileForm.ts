import { z } from 'zod';

import type { MediaBlob, Profile } from '@/api/generated/types.gen';
import { uploadImage } from '@/api/media';
import { updateProfile } from '@/api/profiles';
import type { AccountScope } from '@/auth/AccountScope';
import type { LocalImage } from '@/services/convertImage';
import type { Uploader } from '@/services/uploader';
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
export type ImageFieldName = 'avatar' | 'banner';

export function getInitialValues({ displayName, handle, description }: Profile): ProfileFormValues {
  // The backend substitutes the handle for an empty display name.
  return { displayName: displayName === handle ? '' : displayName, description };
}

/** Sends only the changed fields, so that it does not overwrite an edit made in another app. */
export async function saveProfile(
  { api, queryClient }: AccountScope,
  uploader: Uploader,
  { values, initialValues }: Record<'values' | 'initialValues', ProfileFormValues>,
): Promise<void> {
  async function uploadChangedImage(
    purpose: ImageFieldName,
  ): Promise<MediaBlob | null | undefined> {
    const file = values[purpose];
    return file && (await uploadImage(api, uploader, { file, purpose })).blob;
  }

  function getChangedText(name: keyof typeof MAX_GRAPHEME_COUNTS): string | undefined {
    return values[name] === initialValues[name] ? undefined : values[name];
  }

  const [avatar, banner] = await Promise.all([
    uploadChangedImage('avatar'),
    uploadChangedImage('banner'),
  ]);
  await updateProfile(api, {
    displayName: getChangedText('displayName'),
    description: getChangedText('description'),
    avatar,
    banner,
  });
  void queryClient.invalidateQueries({ queryKey: ['profileFeed'] });
  await queryClient.invalidateQueries({ queryKey: ['profile'] });
}
