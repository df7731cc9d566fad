import type { MessageSendRequest } from '@/api/generated/types.gen';
import { resolvePostUri } from '@/api/links';
import { getPostQueryOptions } from '@/api/posts';
import type { AccountScope } from '@/auth/AccountScope';
import { parseLink } from '@/navigation/parseLink';
import type { UnsentMessage } from '@/storage/chatOutbox';
import { parseRichText } from '@/utils/parseRichText';

/** A link to a post that cannot be loaded stays a plain link. */
async function findLinkedPostUri(
  { api, queryClient }: AccountScope,
  urls: string[],
): Promise<string | undefined> {
  const postUrl = urls.find((url) => parseLink(url)?.type === 'post');
  if (!postUrl) return undefined;
  try {
    const postUri = await resolvePostUri(api, postUrl);
    if (postUri) {
      await queryClient.fetchQuery({ ...getPostQueryOptions(api, postUri), networkMode: 'always' });
    }
    return postUri;
  } catch {
    return undefined;
  }
}

/** Embeds the attached post, or else the first post or invite that the text links to. */
export async function buildSendRequest(
  scope: AccountScope,
  { convoId, clientId, text, postUri }: UnsentMessage,
): Promise<MessageSendRequest> {
  const segments = parseRichText(text);
  const urls = segments.flatMap((segment) => (segment.type === 'link' ? segment.uri : []));
  return {
    convoId,
    clientId,
    segments,
    postUri: postUri ?? (await findLinkedPostUri(scope, urls)),
    inviteCode: urls.map(parseLink).find((link) => link?.type === 'invite')?.code,
  };
}
