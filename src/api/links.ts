import type { UseQueryOptions } from '@tanstack/react-query';

import { formatRecordUri } from '@/navigation/formatLink';
import { parseLink } from '@/navigation/parseLink';
import type { BlueskyLink } from '@/navigation/parseLink';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { zResolvedHandle, zResolvedShortLink } from './generated/zod.gen';

/** Returns the target of a short link, and any other link unchanged. */
async function resolveLinkTarget(api: ApiClient, link: BlueskyLink): Promise<BlueskyLink> {
  if (link.type !== 'shortLink') return link;

  const path = `/short-links/${encodeURIComponent(link.code)}`;
  const target = parseLink((await api.request({ path, schema: zResolvedShortLink })).url);
  if (!target || target.type === 'shortLink') {
    throw new ApiError('NOT_FOUND', 'The target of the short link is not a known Bluesky page');
  }
  return target;
}

export function getLinkTargetQueryOptions(
  api: ApiClient,
  link: BlueskyLink,
): UseQueryOptions<BlueskyLink> {
  return {
    queryKey: ['linkTarget', link],
    queryFn: () => resolveLinkTarget(api, link),
    staleTime: Infinity,
  };
}

async function resolveDid(api: ApiClient, actor: string): Promise<string> {
  if (actor.startsWith('did:')) return actor;
  const path = `/handles/${encodeURIComponent(actor)}`;
  return (await api.request({ path, schema: zResolvedHandle })).did;
}

/** Returns the URI of the post that `url` leads to, or undefined if it leads to anything else. */
export async function resolvePostUri(api: ApiClient, url: string): Promise<string | undefined> {
  const link = parseLink(url);
  const target = link && (await resolveLinkTarget(api, link));
  if (target?.type !== 'post') return undefined;
  return formatRecordUri({ ...target, actor: await resolveDid(api, target.actor) });
}
