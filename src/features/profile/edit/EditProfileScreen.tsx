import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/FormScrollView';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { showErrorToast, showToast } from '@/components/toast';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/services/DeviceServices';

import { CountedTextField } from './CountedTextField';
import { ImageField } from './ImageField';
import { getInitialValues, profileFormSchema } from './profileForm';
import type { ProfileFormValues } from './profileForm';
import { useProfileQuery } from '../useProfileQueries';
import { saveProfile } from './saveProfile';

function EditProfileFrame({
  action,
  children,
}: {
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const header = <StackHeader title="Edit profile" isModal trailing={action} />;
  return (
    <Screen edges={['top', 'bottom']} header={header}>
      {children}
    </Screen>
  );
}

function EditProfileForm({ profile }: { profile: Profile }): ReactNode {
  const scope = useAccountScope();
  const { uploader } = useServices();
  const [initialValues] = useState(() => getInitialValues(profile));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: ProfileFormValues) =>
      saveProfile(scope, uploader, { values, initialValues }),
    onMutate: () => Keyboard.dismiss(),
    onSuccess: () => showToast({ message: 'Profile saved' }),
    onError: showErrorToast,
  });
  useFormExit({ hasChanges: isDirty, isSubmitted: isSuccess });

  const saveButton = (
    <Button
      size="small"
      label="Save"
      disabled={!isDirty}
      isLoading={isPending}
      onPress={() => void handleSubmit((values) => mutate(values))()}
    />
  );

  return (
    <EditProfileFrame action={saveButton}>
      <FormScrollView>
        <ImageField control={control} name="banner" currentUri={profile.bannerUrl} />
        <View className="-mt-11 ml-3 self-start rounded-full bg-background p-1">
          <ImageField control={control} name="avatar" currentUri={profile.avatarUrl} />
        </View>
        <View className="gap-4 p-4">
          <CountedTextField
            control={control}
            name="displayName"
            label="Display name"
            placeholder={profile.handle}
            autoCapitalize="words"
            autoComplete="name"
            readOnly={isPending}
          />
          <CountedTextField
            control={control}
            name="description"
            label="Bio"
            placeholder="Tell people about yourself"
            multiline
            textAlignVertical="top"
            readOnly={isPending}
            className="min-h-52"
          />
        </View>
      </FormScrollView>
    </EditProfileFrame>
  );
}

export function EditProfileScreen(): ReactNode {
  const query = useProfileQuery(useAccountScope().did);
  if (query.data) return <EditProfileForm profile={query.data} />;

  const skeleton = (
    <SkeletonList rowCount={3}>
      <View className="mx-4 mt-4 h-28 rounded-card bg-control" />
    </SkeletonList>
  );
  return (
    <EditProfileFrame>
      <QueryFallback query={query} skeleton={skeleton} />
    </EditProfileFrame>
  );
}
