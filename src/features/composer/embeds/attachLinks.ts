import { ApiError, isTransientError } from '@/api/ApiError';
import { resolvePostUri } from '@/api/links';
import { getPostQueryOptions } from '@/api/posts';
import { getLinkCardQueryOptions } from '@/api/publishing';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { parseRichText } from '@/utils/parseRichText';

import { selectIsReadOnly, selectPost, trackAttachment, updatePost } from '../editor/editorStore';
import type { Editor } from '../editor/editorStore';

interface LinkContext {
  editor: Editor;
  scope: AccountScope;
  postId: string;
}

async function attachQuote(
  { editor, scope, postId }: LinkContext,
  quoteUri: string,
  linkText: string,
): Promise<void> {
  const options = getPostQueryOptions(scope.api, quoteUri);
  const quotedPost = await scope.queryClient.fetchQuery({ ...options, networkMode: 'always' });
  if (quotedPost.isQuoteDisabled)
    throw new ApiError('QUOTE_DISABLED', 'quotedPost.isQuoteDisabled is true');

  const post = selectPost(editor.getState(), postId);
  if (!post || post.quoteUri) return;
  // A link inside a sentence stays, because the sentence would not read well without it.
  const trimmedText = post.text.trimEnd();
  const text = trimmedText.endsWith(linkText) ? trimmedText.slice(0, -linkText.length) : post.text;
  updatePost(editor, postId, { quoteUri, text });
}

/** The card is attached before it has loaded, so that posting need not wait for the preview. */
function attachLinkCard({ editor, scope, postId }: LinkContext, url: string): void {
  const post = selectPost(editor.getState(), postId);
  if (!post || post.linkCardUrl || post.media.length > 0) return;
  updatePost(editor, postId, { linkCardUrl: url });

  scope.queryClient.fetchQuery(getLinkCardQueryOptions(scope.api, url)).catch((error: unknown) => {
    const state = editor.getState();
    const isRemovable = selectPost(state, postId)?.linkCardUrl === url && !selectIsReadOnly(state);
    if (!isRemovable || isTransientError(error)) return;
    removeLinkCard(editor, postId, url);
    showErrorToast(error);
  });
}

export function removeLinkCard(editor: Editor, postId: string, url: string): void {
  updatePost(editor, postId, { linkCardUrl: undefined });
  editor.setState({ removedLinkCardUrl: url });
}

async function attachLink(
  context: LinkContext,
  link: { uri: string; text: string },
): Promise<void> {
  const quoteUri = await resolvePostUri(context.scope.api, link.uri);
  if (quoteUri) await attachQuote(context, quoteUri, link.text);
  else attachLinkCard(context, link.uri);
}

/** Turns the links in `text` into the post's quote and link card, unless it already has them. */
export async function attachLinks(
  editor: Editor,
  scope: AccountScope,
  postId: string,
  text: string,
): Promise<void> {
  for (const segment of parseRichText(text)) {
    if (segment.type !== 'link' || segment.uri === editor.getState().removedLinkCardUrl) continue;
    await trackAttachment(
      editor,
      attachLink({ editor, scope, postId }, segment).catch(showErrorToast),
    );
  }
}
