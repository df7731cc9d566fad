import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getPostQueryOptions } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import type { Draft } from '@/storage/draftsSchema';

import { usePublishDraft } from './usePublishDraft';
import { useEditorState } from '../editor/EditorProvider';
import { selectHasContent, selectIsBusy } from '../editor/editorStore';
import type { EditorState } from '../editor/editorStore';
import { analyzePost } from '../text/analyzePost';

function selectIsReady(state: EditorState): boolean {
  const isOverLimit = state.draft.posts.some((post) => analyzePost(post).exceededLimit);
  return selectHasContent(state) && !selectIsBusy(state) && !isOverLimit;
}

function useHasRestrictedTarget(
  restriction: 'isReplyDisabled' | 'isQuoteDisabled',
  listTargetUris: (draft: Draft) => (string | undefined)[],
): boolean {
  const { api } = useAccountScope();
  const uris = useEditorState(useShallow(({ draft }) => listTargetUris(draft)));
  const results = useQueries({
    queries: uris.flatMap((uri) => (uri ? getPostQueryOptions(api, uri) : [])),
  });
  return results.some(({ data }) => data?.[restriction]);
}

export function PostButton(): ReactNode {
  const publishDraft = usePublishDraft();
  const isReady = useEditorState(selectIsReady);
  const isReplyDisabled = useHasRestrictedTarget('isReplyDisabled', (draft) => [draft.replyToUri]);
  const isQuoteDisabled = useHasRestrictedTarget('isQuoteDisabled', (draft) =>
    draft.posts.map(({ quoteUri }) => quoteUri),
  );

  return (
    <Button
      label="Post"
      size="small"
      disabled={!isReady || isReplyDisabled || isQuoteDisabled}
      onPress={() => void publishDraft()}
      className="min-w-[70px]"
    />
  );
}
