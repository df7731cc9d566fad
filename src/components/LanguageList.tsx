import { getLocales } from 'expo-localization';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { getLanguageCode, searchLanguages } from '@/utils/languages';

import { CheckRow } from './CheckRow';
import { EmptyState } from './EmptyState';
import { List } from './List';
import { SearchField } from './SearchField';

interface LanguageListProps {
  role: 'checkbox' | 'radio';
  selectedCodes: string[];
  onPress: (code: string) => void;
}

/** A searchable list that starts with the selected languages and the device's. */
export function LanguageList({ role, selectedCodes, onPress }: LanguageListProps): ReactNode {
  const [query, setQuery] = useState('');
  // Fixed on opening, so that a row does not move when it is checked.
  const [pinnedCodes] = useState(() => [
    ...selectedCodes,
    ...getLocales().map(({ languageTag }) => getLanguageCode(languageTag)),
  ]);
  const languages = searchLanguages(query);

  return (
    <>
      <SearchField placeholder="Search languages" value={query} onChangeText={setQuery} />
      <List
        items={[
          ...languages.filter(({ code }) => pinnedCodes.includes(code)),
          ...languages.filter(({ code }) => !pinnedCodes.includes(code)),
        ]}
        extraData={selectedCodes}
        keyExtractor={({ code }) => code}
        keyboardDismissMode="on-drag"
        renderItem={({ code, name, nativeName }) => (
          <CheckRow
            role={role}
            label={name}
            description={nativeName === name ? undefined : nativeName}
            isChecked={selectedCodes.includes(code)}
            onPress={() => onPress(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="language-outline"
            title="No language found"
            message="Try its name in English."
          />
        }
      />
    </>
  );
}
