import { cidForLex, toDatetimeString } from '@atproto/lex';
import type { $Typed, AtUriString } from '@atproto/lex';
import { app, com } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { fetchPostReference } from '../post/fetch-post-reference.js';
import { assertTextFits, buildRichText } from '../rich-text/rich-text.service.js';
import { buildEmbed } from './build-embed.js';
import { buildGateRecords, resolveGateRules } from './interaction-settings.js';
import type { NewPost, PublishRequest } from './publish.validation.js';

const MAX_TEXT_GRAPHEMES = 300;
const POST_CONCURRENCY = 4;

type PostContent = Pick<app.bsky.feed.post.Main, 'text' | 'facets' | 'embed' | 'labels'>;
type Write = $Typed<com.atproto.repo.applyWrites.Create>;

export function buildPostUri(account: AccountContext, recordKey: string): AtUriString {
  return `at://${account.did}/${app.bsky.feed.post.$type}/${recordKey}`;
}

async function buildPostContent(account: AccountContext, post: NewPost): Promise<PostContent> {
  assertTextFits(post.segments, MAX_TEXT_GRAPHEMES);
  const [richText, embed] = await Promise.all([
    buildRichText(account, post.segments),
    buildEmbed(account, post),
  ]);
  const values = post.contentWarnings?.map((val) => ({ val })) ?? [];
  const labels =
    values.length > 0 ? com.atproto.label.defs.selfLabels.build({ values }) : undefined;
  return { ...richText, embed, labels };
}

async function buildReplyRef(
  account: AccountContext,
  replyToUri: string,
): Promise<app.bsky.feed.post.ReplyRef> {
  const { ref, rootRef, isReplyDisabled } = await fetchPostReference(account, replyToUri);
  // The PDS would accept the reply, and the AppView would then hide it.
  if (isReplyDisabled) throw new HttpError(403, 'REPLY_DISABLED', 'replyToUri forbids replies');
  return { root: rootRef, parent: ref };
}

/** Builds the records of a thread. Each post names the one before it by a locally computed CID. */
export async function buildWrites(
  account: AccountContext,
  request: PublishRequest,
): Promise<Write[]> {
  const [posts, gateRules, firstReplyRef] = await Promise.all([
    pMap(
      request.posts,
      async (post) => ({ rkey: post.recordKey, content: await buildPostContent(account, post) }),
      { concurrency: POST_CONCURRENCY },
    ),
    resolveGateRules(account, request.interactionSettings),
    request.replyToUri && buildReplyRef(account, request.replyToUri),
  ]);
  const startTimeMs = Date.now();
  const writes: Write[] = [];
  let reply = firstReplyRef;

  for (const [index, { rkey, content }] of posts.entries()) {
    const uri = buildPostUri(account, rkey);
    // Distinct times keep the posts in order in every feed.
    const createdAt = toDatetimeString(new Date(startTimeMs + index));
    const record = app.bsky.feed.post.$build({
      ...content,
      langs: request.langs,
      reply,
      createdAt,
    });
    for (const value of [
      record,
      ...buildGateRecords(gateRules, { post: uri, createdAt }, !reply),
    ]) {
      writes.push(
        com.atproto.repo.applyWrites.create.build({ collection: value.$type, rkey, value }),
      );
    }

    const ref = { uri, cid: (await cidForLex(record)).toString() };
    reply = { root: reply?.root ?? ref, parent: ref };
  }
  return writes;
}
