import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { useAccountScope } from '@/auth/AccountScope';
import { InlineError } from '@/components/InlineError';
import type { TextInputRef } from '@/components/TextInput';
import { useServices } from '@/services/DeviceServices';
import { parseRichText } from '@/utils/parseRichText';

import { analyzePost, LIMIT_MESSAGES } from './analyzePost';
import { useEditor, useEditorState } from '../editor/EditorProvider';
import { selectIsPublishing, selectPost, updatePost } from '../editor/editorStore';
import { attachLinks } from '../embeds/attachLinks';
import { findCompletedText } from '../embeds/findCompletedText';

interface PostTextInputProps {
  postId: string;
  label: string;
  placeholder: string;
}

export function PostTextInput({ postId, label, placeholder }: PostTextInputProps): ReactNode {
  const { RichTextInput } = useServices();
  const scope = useAccountScope();
  const editor = useEditor();
  const post = useEditorState((state) => selectPost(state, postId));
  const isActive = useEditorState((state) => state.activePostId === postId);
  const isPublishing = useEditorState(selectIsPublishing);
  const caretIndex = useEditorState((state) =>
    isActive && state.isCaretControlled ? state.caretIndex : undefined,
  );
  const inputRef = useRef<TextInputRef>(null);

  useEffect(() => {
    if (caretIndex !== undefined) inputRef.current?.focus();
  }, [caretIndex]);

  if (!post) return null;
  const { exceededLimit } = analyzePost(post);
  const previousText = post.text;

  function handleChangeText(text: string): void {
    editor.setState({ isCaretControlled: false });
    updatePost(editor, postId, { text });
    void attachLinks(editor, scope, postId, findCompletedText(previousText, text));
  }

  function handleSelectionChange({
    nativeEvent: { selection },
  }: TextInputSelectionChangeEvent): void {
    const isCollapsed = selection.start === selection.end;
    editor.setState({
      caretIndex: isCollapsed ? selection.end : undefined,
      isCaretControlled: false,
    });
  }

  return (
    <>
      <View
        className={`rounded-card border bg-background ${exceededLimit ? 'border-danger' : 'border-border'}`}
      >
        <RichTextInput
          ref={inputRef}
          aria-label={label}
          placeholder={placeholder}
          segments={parseRichText(post.text)}
          selection={caretIndex === undefined ? undefined : { start: caretIndex, end: caretIndex }}
          autoFocus={isActive}
          readOnly={isPublishing}
          onFocus={() => editor.setState({ activePostId: postId })}
          onChangeText={handleChangeText}
          onSelectionChange={handleSelectionChange}
          className="min-h-[104px] px-4 py-3.5"
        />
      </View>
      {exceededLimit && <InlineError message={LIMIT_MESSAGES[exceededLimit]} />}
    </>
  );
}
