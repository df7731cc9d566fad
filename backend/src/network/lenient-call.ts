import type { Client, Main, Procedure, Query, XrpcOptions, XrpcResponseBody } from '@atproto/lex';

import { HttpError } from '../shared/errors/http-error.js';
import { isObject, matchesLexicon } from './lexicon-matching.js';

export interface LenientOptions {
  /** For a list that is stored or written back, from which nothing may be lost. */
  keepsMalformedItems?: boolean;
}

function listArrayFields(body: Record<string, unknown>): { key: string; items: unknown[] }[] {
  return Object.entries(body).flatMap(([key, items]) =>
    Array.isArray(items) ? { key, items } : [],
  );
}

/**
 * Calls a method that answers with views. The SDK's own validation would fail the whole response
 * for one malformed or over-long value. Here a malformed item of a list costs only that item.
 */
export async function callLeniently<const Method extends Query | Procedure>(
  client: Client,
  method: Main<Method>,
  options: XrpcOptions<Method> & LenientOptions,
): Promise<XrpcResponseBody<Method>> {
  const response = await client.xrpc(method, Object.assign({ validateResponse: false }, options));
  const { nsid, output } = response.method;
  const { schema } = output;
  if (!schema) return response.body;

  const fields: Record<string, unknown> = isObject(response.body) ? response.body : {};
  const lists = listArrayFields(fields);
  const envelope = { ...fields, ...Object.fromEntries(lists.map(({ key }) => [key, []])) };
  if (!isObject(response.body) || !matchesLexicon(schema, envelope)) {
    throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', `${nsid} gave no valid response`);
  }

  if (options.keepsMalformedItems) return response.body;
  for (const { key, items } of lists) {
    fields[key] = items.filter((item) => matchesLexicon(schema, { ...envelope, [key]: [item] }));
  }
  return response.body;
}
