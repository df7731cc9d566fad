import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import type { SignInValues } from './useSignInForm';

const DEFAULT_HOST = 'bsky.social';

interface HostingServerFieldProps {
  control: Control<SignInValues>;
  onSubmit: () => void;
}

export function HostingServerField({ control, onSubmit }: HostingServerFieldProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const serviceUrl = useWatch({ control, name: 'serviceUrl' });

  if (isEditing) {
    return (
      <FormField
        control={control}
        name="serviceUrl"
        label="Hosting server"
        placeholder={DEFAULT_HOST}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    );
  }

  return (
    <Pressable
      onPress={() => setIsEditing(true)}
      className="flex-row items-center gap-3 rounded-card border border-border px-4 py-3"
    >
      <Icon name="globe-outline" tone="muted" />
      <View className="flex-1">
        <Text variant="caption" weight="medium" tone="muted">
          Hosting server
        </Text>
        <Text weight="extrabold" numberOfLines={1}>
          {serviceUrl.replace('https://', '') || DEFAULT_HOST}
        </Text>
      </View>
      <Text variant="small" weight="extrabold" tone="accent">
        Change
      </Text>
    </Pressable>
  );
}
