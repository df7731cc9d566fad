import type { AppContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isHttpUrl } from '../rich-text/http-url.js';
import { resolvedShortLinkSchema } from './link.validation.js';
import type { ResolvedHandle, ResolvedShortLink } from './link.validation.js';

const SHORT_LINK_ORIGIN = 'https://go.bsky.app';
const MAX_SHORT_LINK_RESPONSE_BYTES = 10_000;

export async function resolveHandle(app: AppContext, handle: string): Promise<ResolvedHandle> {
  const did = await app.network.resolveHandle(handle);
  if (!did) throw new HttpError(404, 'PROFILE_NOT_FOUND', 'No account has this handle');
  return { did };
}

/** Returns undefined for an unknown `code`. */
async function fetchShortLinkTarget(app: AppContext, code: string): Promise<string | undefined> {
  const response = await app.network.fetch(`${SHORT_LINK_ORIGIN}/${code}`, {
    headers: { Accept: 'application/json' },
    redirect: 'error',
    maxResponseBytes: MAX_SHORT_LINK_RESPONSE_BYTES,
  });
  if (response.status !== 404) return resolvedShortLinkSchema.parse(await response.json()).url;
  await response.body?.cancel();
  return undefined;
}

export async function resolveShortLink(app: AppContext, code: string): Promise<ResolvedShortLink> {
  const url = await fetchShortLinkTarget(app, code).catch((cause: unknown) => {
    const message = `${SHORT_LINK_ORIGIN} gave no valid response`;
    throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', message, { cause });
  });
  if (!url || !isHttpUrl(url)) throw new HttpError(404, 'NOT_FOUND', 'No web link has this code');
  return { url };
}
