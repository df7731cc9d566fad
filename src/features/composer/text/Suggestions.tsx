import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getActorSuggestionsQueryOptions, getHashtagSuggestionsQueryOptions } from '@/api/search';
import { useAccountScope } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { applyCompletion, findCompletionTarget } from './completion';
import { deduplicateTags, getComposerHistoryStore } from '../composerHistory';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { selectPost, updatePost } from '../editor/editorStore';

const DEBOUNCE_DELAY_MS = 150;
const MAX_TAG_COUNT = 8;

interface SuggestionRowProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  onPress: () => void;
}

function SuggestionRow({ leading, title, detail, onPress }: SuggestionRowProps): ReactNode {
  return (
    <Pressable
      feedback="highlight"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 border-t border-border px-4 py-1"
    >
      {leading}
      <Text variant="small" weight="extrabold" numberOfLines={1} className="max-w-[70%]">
        {title}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
        {detail}
      </Text>
    </Pressable>
  );
}

interface SuggestionListProps {
  prefix: string;
  onSelect: (value: string) => void;
}

function MentionSuggestions({ prefix, onSelect }: SuggestionListProps): ReactNode {
  const { api } = useAccountScope();
  const [debouncedPrefix] = useDebounce(prefix, DEBOUNCE_DELAY_MS);
  const { data } = useQuery({
    ...getActorSuggestionsQueryOptions(api, debouncedPrefix),
    placeholderData: keepPreviousData,
  });

  return data?.items.map(({ did, handle, displayName, avatarUrl }) => (
    <SuggestionRow
      key={did}
      leading={<Avatar uri={avatarUrl} size={30} />}
      title={displayName}
      detail={`@${handle}`}
      onPress={() => onSelect(handle)}
    />
  ));
}

function TagSuggestions({ prefix, onSelect }: SuggestionListProps): ReactNode {
  const { api, did } = useAccountScope();
  const recentTags = useStore(getComposerHistoryStore(did), (history) => history.recentTags);
  const [debouncedPrefix] = useDebounce(prefix, DEBOUNCE_DELAY_MS);
  const { data } = useQuery({
    ...getHashtagSuggestionsQueryOptions(api, debouncedPrefix),
    placeholderData: keepPreviousData,
  });
  const networkTags = data?.items.map(({ tag }) => tag) ?? [];

  return deduplicateTags([...recentTags, ...networkTags])
    .filter((tag) => tag.toLowerCase().includes(prefix.toLowerCase()))
    .slice(0, MAX_TAG_COUNT)
    .map((tag) => (
      <SuggestionRow
        key={tag}
        leading={
          <Avatar
            uri={undefined}
            size={30}
            fallbackIcon={recentTags.includes(tag) ? 'time-outline' : 'pricetag-outline'}
          />
        }
        title={`#${tag}`}
        onPress={() => onSelect(tag)}
      />
    ));
}

/** Completes the @mention or #tag at the caret. */
export function Suggestions(): ReactNode {
  const editor = useEditor();
  const target = useEditorState(
    useShallow((state) =>
      findCompletionTarget(selectPost(state)?.text ?? '', state.caretIndex ?? 0),
    ),
  );

  function handleSelect(value: string): void {
    const post = selectPost(editor.getState());
    if (!post || !target) return;
    const { text, caretIndex } = applyCompletion(post.text, target, value);
    updatePost(editor, post.id, { text });
    editor.setState({ caretIndex, isCaretControlled: true });
  }

  if (!target) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-[30%] shrink-0 grow-0">
      {target.sigil === '@' ? (
        <MentionSuggestions prefix={target.prefix} onSelect={handleSelect} />
      ) : (
        <TagSuggestions prefix={target.prefix} onSelect={handleSelect} />
      )}
    </ScrollView>
  );
}
