import { getLocales } from 'expo-localization';
import type { ZodType } from 'zod';

import { memoizeByDevice } from '@/storage/instanceCache';

import { ApiError } from './ApiError';
import { recheckConnectivity } from './connectivity';
import { zErrorResponse } from './generated/zod.gen';
import { recordServerTime } from './serverClock';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface BackendConnection {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters must be encoded with `encodeURIComponent`. */
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  /** A generated schema, or `z.void()` for a 204 response. */
  schema: ZodType<Result>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface RawResponse {
  status: number;
  body: string;
}

function buildUrl(baseUrl: string, { path, query = {} }: ApiRequest<unknown>): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
  return entries.length > 0 ? `${baseUrl}${path}?${search.toString()}` : `${baseUrl}${path}`;
}

/** Feed generators choose posts by this header, and expect language codes without a region. */
const getAcceptLanguage = memoizeByDevice(() => {
  const languageCodes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  return [...new Set(languageCodes)].join(',');
});

function parseBody<Result>({ status, body }: RawResponse, schema: ZodType<Result>): Result {
  try {
    return schema.parse(body === '' ? undefined : JSON.parse(body));
  } catch {
    throw new ApiError(
      'INVALID_RESPONSE',
      `Body of a ${status} response does not match its schema`,
    );
  }
}

/** Returns the validated body, or throws the `ApiError` that the response describes. */
export function parseResponse<Result>(response: RawResponse, schema: ZodType<Result>): Result {
  if (response.status < 400) return parseBody(response, schema);
  const { error } = parseBody(response, zErrorResponse);
  throw new ApiError(error.code, error.message);
}

async function fetchResponse(
  { baseUrl, fetch }: BackendConnection,
  request: ApiRequest<unknown>,
  accessToken?: string,
): Promise<RawResponse> {
  const { method = 'GET', body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    const requestStartMs = Date.now();
    const response = await fetch(buildUrl(baseUrl, request), {
      method,
      headers: {
        'Accept-Language': getAcceptLanguage(),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) recordServerTime(Number(serverTime), requestStartMs);
    return { status: response.status, body: await response.text() };
  } catch (error) {
    if (signal?.aborted) throw error;
    recheckConnectivity();
    if (controller.signal.aborted) throw new ApiError('TIMEOUT', `No response in ${timeoutMs} ms`);
    throw new ApiError('OFFLINE', 'The backend is unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export async function sendRequest<Result>(
  backend: BackendConnection,
  request: ApiRequest<Result>,
  accessToken?: string,
): Promise<Result> {
  return parseResponse(await fetchResponse(backend, request, accessToken), request.schema);
}
