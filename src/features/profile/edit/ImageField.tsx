import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { showActionSheet } from '@/components/actionSheet';
import type { SheetAction } from '@/components/actionSheet';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { showPickerError } from '@/components/showPickerError';
import { useServices } from '@/services/DeviceServices';
import type { MediaSource } from '@/services/mediaPicker';

import type { ImageFieldName, ProfileFormValues } from './profileForm';
import { BANNER_ASPECT_RATIO, ProfileBanner } from '../header/ProfileBanner';
import { AVATAR_SIZE_PT } from '../header/ProfileIdentity';

const FIELDS = {
  avatar: { label: 'Change profile picture', aspectRatio: 1, iconClass: '-bottom-1 -right-1' },
  banner: {
    label: 'Change banner',
    aspectRatio: BANNER_ASPECT_RATIO,
    iconClass: 'bottom-3 right-4',
  },
};

interface ImageFieldProps {
  control: Control<ProfileFormValues>;
  name: ImageFieldName;
  currentUri: string | undefined;
}

export function ImageField({ control, name, currentUri }: ImageFieldProps): ReactNode {
  const { mediaPicker } = useServices();
  const { value, onChange } = useController({ control, name }).field;
  const { label, aspectRatio, iconClass } = FIELDS[name];
  const uri = value === undefined ? currentUri : value?.uri;

  async function pickImage(source: MediaSource): Promise<void> {
    const image = await mediaPicker
      .pickCroppedImage(source, [aspectRatio, 1])
      .catch(showPickerError);
    if (image) onChange(image);
  }

  function showSourceMenu(): void {
    const actions: SheetAction[] = [
      { label: 'Choose a photo', icon: 'images-outline', onPress: () => pickImage('library') },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickImage('camera') },
    ];
    const removeAction: SheetAction = {
      label: 'Remove',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange(null),
    };
    showActionSheet({ title: label, actions: uri ? [...actions, removeAction] : actions });
  }

  return (
    <Pressable aria-label={label} onPress={showSourceMenu}>
      {name === 'avatar' ? <Avatar uri={uri} size={AVATAR_SIZE_PT} /> : <ProfileBanner uri={uri} />}
      <View
        className={`absolute h-9 w-9 items-center justify-center rounded-full border-2 border-background bg-control ${iconClass}`}
      >
        <Icon name="camera" size={18} />
      </View>
    </Pressable>
  );
}
