import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import type { TextInputProps } from '@/components/TextInput';
import { countGraphemes } from '@/utils/countGraphemes';

import { MAX_GRAPHEME_COUNTS } from './profileForm';
import type { ProfileFormValues, TextFieldName } from './profileForm';

interface CountedTextFieldProps extends TextInputProps {
  control: Control<ProfileFormValues>;
  name: TextFieldName;
  label: string;
}

export function CountedTextField(props: CountedTextFieldProps): ReactNode {
  const count = countGraphemes(useWatch({ control: props.control, name: props.name }).trim());
  const maxCount = MAX_GRAPHEME_COUNTS[props.name];

  const counter = (
    <Text variant="caption" tone={count > maxCount ? 'danger' : 'muted'}>
      {count}/{maxCount}
    </Text>
  );
  return <FormField labelAccessory={counter} {...props} />;
}
