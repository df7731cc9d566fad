import type { MediaBlob } from '@/api/generated/types.gen';
import { uploadImage } from '@/api/media';
import { updateProfile } from '@/api/profiles';
import type { AccountScope } from '@/auth/AccountScope';
import type { Uploader } from '@/services/uploader';

import type { ImageFieldName, ProfileFormValues, TextFieldName } from './profileForm';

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

  function getChangedText(name: TextFieldName): string | undefined {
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
