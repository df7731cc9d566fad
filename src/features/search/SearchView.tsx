import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useTabReselect } from '@/hooks/useTabReselect';

import { ExploreSections } from './explore/ExploreSections';
import { RecentSearchesSection } from './explore/RecentSearchesSection';
import { SearchResults } from './results/SearchResults';
import { useSearchInput } from './useSearchInput';

const FIELD_LABEL = 'Search posts, people and hashtags';
/** The window width from which `FIELD_LABEL` fits in the field at 100% text size. */
const MIN_FULL_LABEL_WIDTH_PT = 350;

function AndroidBackAction({ onPress }: { onPress: () => void }): null {
  useAndroidBackButton(onPress);
  return null;
}

/** The search field, above the results or, without a query, above what there is to explore. */
export function SearchView({ initialQuery }: { initialQuery: string }): ReactNode {
  const input = useSearchInput(initialQuery);
  const [isSearching, setIsSearching] = useState(false);
  const isScreenFocused = useIsFocused();
  const isLabelClipped = useScaledWidth() < MIN_FULL_LABEL_WIDTH_PT;

  function cancelSearch(): void {
    Keyboard.dismiss();
    input.changeText('');
    setIsSearching(false);
  }

  useTabReselect(cancelSearch);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View className="flex-row">
        <View className="flex-1">
          <SearchField
            aria-label={FIELD_LABEL}
            placeholder={isSearching || isLabelClipped ? 'Search' : FIELD_LABEL}
            value={input.text}
            onChangeText={input.changeText}
            onSubmitEditing={input.submitText}
            onFocus={() => setIsSearching(true)}
          />
        </View>
        {isSearching && (
          <Button
            label="Cancel"
            variant="link"
            size="inline"
            onPress={cancelSearch}
            className="-ml-1 mb-2 mr-4"
          />
        )}
      </View>
      {isSearching && isScreenFocused && <AndroidBackAction onPress={cancelSearch} />}
      {input.search.query === '' ? (
        <ExploreSections
          header={isSearching && <RecentSearchesSection onSelect={input.runSearch} />}
        />
      ) : (
        <SearchResults search={input.search} onSelectSegment={input.selectSegment} />
      )}
    </KeyboardAvoidingView>
  );
}
