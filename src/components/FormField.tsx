import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

interface FormFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown opposite the label, such as a character counter. */
  labelAccessory?: ReactNode;
  trailing?: ReactNode;
}

function getFrameClass(isFocused: boolean, isInvalid: boolean): string {
  if (isInvalid) return 'border-danger bg-background';
  return isFocused ? 'border-accentText bg-background' : 'border-control bg-control';
}

/** A labelled react-hook-form text field with its error below it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  labelAccessory,
  trailing,
  className = '',
  ...inputProps
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="small" weight="extrabold">
          {label}
        </Text>
        {labelAccessory}
      </View>
      <View
        className={`min-h-[52px] flex-row items-center rounded-field border pr-1 ${getFrameClass(isFocused, Boolean(error))}`}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`flex-1 px-3.5 py-3.5 ${className}`}
          {...inputProps}
        />
        {trailing}
      </View>
      {error?.message ? <InlineError message={error.message} /> : null}
    </View>
  );
}
