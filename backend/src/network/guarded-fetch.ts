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

/** Reads `body` directly, which is cheaper than a pipe through a TransformStream. */
function limitBody(
  body: ReadableStream<Uint8Array>,
  maxBytes: number,
  onEnd: () => void,
): ReadableStream<Uint8Array> {
  const reader = body.getReader();
  reader.closed.then(onEnd, onEnd);
  let byteCount = 0;

  return new ReadableStream({
    async pull(controller): Promise<void> {
      const { value: chunk } = await reader.read();
      byteCount += chunk?.byteLength ?? 0;
      if (byteCount > maxBytes) {
        await reader.cancel();
        throw new HttpError(502, 'PAYLOAD_TOO_LARGE', `The response exceeds ${maxBytes} bytes`);
      }
      if (chunk) controller.enqueue(chunk);
      else controller.close();
    },
    cancel: (reason) => reader.cancel(reason),
  });
}

/** Unlike `AbortSignal.timeout`, it can be cleared, which frees a finished request at once. */
function startTimeout(timeoutMs: number): { signal: AbortSignal; clear: () => void } {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new HttpError(504, 'UPSTREAM_UNAVAILABLE', `Timed out after ${timeoutMs} ms`));
  }, timeoutMs).unref();
  return { signal: controller.signal, clear: () => clearTimeout(timer) };
}

/** Adds a timeout and a size limit to `transport`, and passes every redirect through it. */
export function createGuardedFetch(transport: Transport, defaultTimeoutMs: number): GuardedFetch {
  return async (initialUrl, options = {}) => {
    const {
      timeoutMs = defaultTimeoutMs,
      maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES,
      ...init
    } = options;
    const timeout = startTimeout(timeoutMs);
    const signal = init.signal ? AbortSignal.any([init.signal, timeout.signal]) : timeout.signal;

    const { response, url } = await followRedirects(transport, new URL(initialUrl), {
      ...init,
      signal,
    });
    const limitedBody = response.body && limitBody(response.body, maxResponseBytes, timeout.clear);
    // The Response constructor takes no URL, and callers resolve relative links against it.
    return Object.defineProperty(new Response(limitedBody, response), 'url', { value: url.href });
  };
}
