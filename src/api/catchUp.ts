import type { ApiClient } from './client';
import type {
  CatchUp,
  CatchUpInput,
  CatchUpItemPage,
  ListCatchUpItemsData,
} from './generated/types.gen';
import { zCatchUp, zCatchUpItemPage } from './generated/zod.gen';

export type CatchUpItemsQuery = NonNullable<ListCatchUpItemsData['query']>;

const PATH = '/catch-ups';

export function startCatchUp(
  api: ApiClient,
  body: CatchUpInput,
  signal: AbortSignal,
): Promise<CatchUp> {
  return api.request({ method: 'POST', path: PATH, body, schema: zCatchUp, signal });
}

export function continueCatchUp(api: ApiClient, id: string, signal: AbortSignal): Promise<CatchUp> {
  const path = `${PATH}/${encodeURIComponent(id)}/scan`;
  return api.request({ method: 'POST', path, schema: zCatchUp, signal });
}

export function fetchCatchUpItems(
  api: ApiClient,
  id: string,
  query: CatchUpItemsQuery,
  signal: AbortSignal,
): Promise<CatchUpItemPage> {
  const path = `${PATH}/${encodeURIComponent(id)}/items`;
  return api.request({ path, query, schema: zCatchUpItemPage, signal });
}
