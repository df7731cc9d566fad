import { formatRecordUri } from '@/navigation/formatLink';
import { parseLink } from '@/navigation/parseLink';
import type { BlueskyLink } from '@/navigation/parseLink';
import { isDid } from '@/utils/isDid';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { zResolvedHandle, zResolvedShortLink } from './generated/zod.gen';

async function resolveShortLink(api: ApiClient, code: string): Promise<BlueskyLink> {
  const path = `/short-links/${encodeURIComponent(code)}`;
  const link = parseLink((await api.request({ path, schema: zResolvedShortLink })).url);
  if (!link || link.type === 'shortLink') {
    throw new ApiError('NOT_FOUND', 'The target of the short link is not a known Bluesky page');
  }
  return link;
}

/** Replaces a short link with its target, and the handle in a link to a record with its DID. */
export async function resolveLink(api: ApiClient, link: BlueskyLink): Promise<BlueskyLink> {
  const target = link.type === 'shortLink' ? await resolveShortLink(api, link.code) : link;
  if (!('recordKey' in target) || isDid(target.actor)) return target;

  const path = `/handles/${encodeURIComponent(target.actor)}`;
  const { did } = await api.request({ path, schema: zResolvedHandle });
  return { ...target, actor: did };
}

/** Returns the URI of the post that `url` leads to, or undefined if it leads to anything else. */
export async function resolvePostUri(api: ApiClient, url: string): Promise<string | undefined> {
  const link = parseLink(url);
  if (link?.type !== 'post' && link?.type !== 'shortLink') return undefined;
  const target = await resolveLink(api, link);
  return target.type === 'post' ? formatRecordUri(target) : undefined;
}
