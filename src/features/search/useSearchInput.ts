import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useAccountScope } from '@/auth/AccountScope';
import { openLink } from '@/navigation/openLink';
import { parseLink } from '@/navigation/parseLink';
import { cleanPastedText } from '@/utils/cleanPastedText';

import { addRecentSearch } from './recentSearches';
import type { Search, SearchSegment } from './recentSearches';

const DEBOUNCE_DELAY_MS = 300;

interface SearchInput {
  /** The content of the field. */
  text: string;
  /** What the results show. It follows `text` after a pause in typing. */
  search: Search;
  changeText: (text: string) => void;
  selectSegment: (segment: SearchSegment) => void;
  submitText: () => void;
  runSearch: (search: Search) => void;
}

function getDefaultSegment(query: string): SearchSegment {
  return /^(@|did:)\S*$/.test(query) ? 'users' : 'posts';
}

export function useSearchInput(initialQuery: string): SearchInput {
  const { did } = useAccountScope();
  const navigation = useNavigation();
  const [text, setText] = useState(initialQuery);
  const [query, setQuery] = useState(cleanPastedText(initialQuery));
  const [selectedSegment, setSelectedSegment] = useState<SearchSegment>();
  const setQueryDebounced = useDebouncedCallback(setQuery, DEBOUNCE_DELAY_MS);
  const search = { query, segment: selectedSegment ?? getDefaultSegment(query) };

  function replaceSearch(nextQuery: string, segment?: SearchSegment): void {
    setQueryDebounced.cancel();
    setText(nextQuery);
    setQuery(nextQuery);
    setSelectedSegment(segment);
  }

  function openTextAsLink(url: string): void {
    Keyboard.dismiss();
    replaceSearch('');
    void openLink(url);
  }

  function changeText(nextText: string): void {
    const isPasted = nextText.length > text.length + 1;
    if (isPasted && parseLink(nextText)) {
      openTextAsLink(nextText);
    } else if (nextText === '') {
      replaceSearch('');
    } else {
      setText(nextText);
      setQueryDebounced(cleanPastedText(nextText));
    }
  }

  function runSearch(nextSearch: Search): void {
    Keyboard.dismiss();
    // A default segment stays unselected, so that the next query gets its own default.
    const isDefaultSegment = nextSearch.segment === getDefaultSegment(nextSearch.query);
    replaceSearch(nextSearch.query, isDefaultSegment ? undefined : nextSearch.segment);
    addRecentSearch(did, nextSearch);
  }

  function submitText(): void {
    const typedQuery = cleanPastedText(text);
    const segment = selectedSegment ?? getDefaultSegment(typedQuery);
    if (parseLink(typedQuery)) openTextAsLink(typedQuery);
    else runSearch({ query: typedQuery, segment });
  }

  // Results appear without a submit, so a search also counts as recent when one of them is opened.
  const handleScreenBlur = useEffectEvent(() => addRecentSearch(did, search));
  useEffect(() => navigation.addListener('blur', () => handleScreenBlur()), [navigation]);

  return { text, search, changeText, selectSegment: setSelectedSegment, submitText, runSearch };
}
