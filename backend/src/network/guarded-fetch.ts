import { HttpError } from '../shared/errors/http-error.js';

const DEFAULT_MAX_RESPONSE_BYTES = 10_000_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

export interface TransportInit extends RequestInit {
  /** For link cards only. */
  allowPlainHttp?: boolean;
}

/** Sends one request. It decides which addresses are reachable, so an entry point hands it in. */
export type Transport = (url: URL, init: TransportInit) => Promise<Response>;

export interface FetchLimits {
  /** Covers the redirects and the whole response body. */
  timeoutMs?: number;
  /** Counted after decompression. Reading past it fails with `PAYLOAD_TOO_LARGE`. */
  maxResponseBytes?: number;
}

export type GuardedFetch = (
  url: string | URL,
  init?: TransportInit & FetchLimits,
) => Promise<Response>;

async function sendRequest(transport: Transport, url: URL, init: TransportInit): Promise<Response> {
  if (!['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    throw new HttpError(400, 'ADDRESS_NOT_ALLOWED', 'Expected an HTTP(S) URL without credentials');
  }
  try {
    return await transport(url, { ...init, redirect: 'manual' });
  } catch (error) {
    // fetch wraps the transport's refusal of a resolved address in a TypeError.
    throw error instanceof TypeError && error.cause instanceof HttpError ? error.cause : error;
  }
}

/** Follows the redirects of a GET only, so a request body never reaches a second address. */
async function followRedirects(
  transport: Transport,
  initialUrl: URL,
  init: TransportInit,
): Promise<{ response: Response; url: URL }> {
  const mayRedirect = (init.method ?? 'GET') === 'GET' && init.redirect !== 'error';
  const maxRedirectCount = mayRedirect ? MAX_REDIRECT_COUNT : 0;
  const headers = new Headers(init.headers);
  let url = initialUrl;

  for (let redirectCount = 0; redirectCount <= maxRedirectCount; redirectCount += 1) {
    const response = await sendRequest(transport, url, { ...init, headers });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.has(response.status)) return { response, url };

    await response.body?.cancel();
    url = new URL(location, url);
    if (url.origin !== initialUrl.origin) headers.delete('authorization');
  }
  throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', `Exceeded ${maxRedirectCount} redirects`);
}

function createSizeLimiter(maxBytes: number): TransformStream<Uint8Array, Uint8Array> {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller): void {
      byteCount += chunk.byteLength;
      if (byteCount > maxBytes) {
        throw new HttpError(502, 'PAYLOAD_TOO_LARGE', `The response exceeds ${maxBytes} bytes`);
      }
      controller.enqueue(chunk);
    },
  });
}

/** Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` references. */
function createTimeoutSignal(timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  setTimeout(() => {
    controller.abort(new HttpError(504, 'UPSTREAM_UNAVAILABLE', `Timed out after ${timeoutMs} ms`));
  }, timeoutMs).unref();
  return controller.signal;
}

/** Adds a timeout and a size limit to `transport`, and passes every redirect through it. */
export function createGuardedFetch(transport: Transport, defaultTimeoutMs: number): GuardedFetch {
  return async (initialUrl, options = {}) => {
    const {
      timeoutMs = defaultTimeoutMs,
      maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES,
      ...init
    } = options;
    const timeoutSignal = createTimeoutSignal(timeoutMs);
    const signal = init.signal ? AbortSignal.any([init.signal, timeoutSignal]) : timeoutSignal;

    const { response, url } = await followRedirects(transport, new URL(initialUrl), {
      ...init,
      signal,
    });
    const limitedBody = response.body?.pipeThrough(createSizeLimiter(maxResponseBytes), { signal });
    // The Response constructor takes no URL, and callers resolve relative links against it.
    return Object.defineProperty(new Response(limitedBody, response), 'url', { value: url.href });
  };
}
