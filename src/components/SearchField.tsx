import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-field bg-control pl-3.5">
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1 px-2.5 py-3"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
