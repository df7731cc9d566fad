import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { Account } from '@/auth/accounts';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { InlineError } from '@/components/InlineError';
import { Span, Text } from '@/components/Text';
import { APP_PASSWORDS_URL } from '@/config/urls';

import { HostingServerField } from './HostingServerField';
import { useSignInForm } from './useSignInForm';

function AppPasswordHint(): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name="shield-checkmark-outline" size={18} tone="muted" />
      <Text variant="caption" weight="medium" tone="muted" className="flex-1">
        We recommend an app password with direct messages allowed.{' '}
        <Span
          role="link"
          weight="extrabold"
          tone="accent"
          onPress={() => void openBrowserAsync(APP_PASSWORDS_URL)}
        >
          Create one
        </Span>
      </Text>
    </View>
  );
}

interface SignInFormProps {
  revokedAccount?: Account;
  onSignedIn: (did: string) => void;
}

export function SignInForm({ revokedAccount, onSignedIn }: SignInFormProps): ReactNode {
  const { form, isAuthFactorRequired, submitForm } = useSignInForm(
    {
      identifier: revokedAccount?.handle ?? '',
      serviceUrl: revokedAccount?.serviceUrl ?? '',
    },
    onSignedIn,
  );
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View className="grow gap-4">
      <FormField
        control={control}
        name="identifier"
        label="Handle or email"
        placeholder="you.bsky.social"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        trailing={
          <View className="w-11 items-center">
            <Icon name="at" size={21} tone="muted" />
          </View>
        }
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {isAuthFactorRequired ? (
        <FormField
          control={control}
          name="authFactorToken"
          label="Code from your email"
          placeholder="XXXXX-XXXXX"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      ) : (
        <AppPasswordHint />
      )}
      {errors.root?.message ? <InlineError message={errors.root.message} /> : null}
      <Button
        size="large"
        label="Sign in"
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
      <View className="grow justify-end pt-2">
        <HostingServerField control={control} onSubmit={submitForm} />
      </View>
    </View>
  );
}
