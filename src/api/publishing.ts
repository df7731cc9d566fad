import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type {
  InteractionSettings,
  LinkEmbed,
  PublishRequest,
  PublishResult,
} from './generated/types.gen';
import { zInteractionSettings, zLinkEmbed, zPublishResult } from './generated/zod.gen';

/** The backend resolves mentions and builds link cards before it writes. */
const PUBLISH_TIMEOUT_MS = 90_000;

export function publishPosts(api: ApiClient, body: PublishRequest): Promise<PublishResult> {
  return api.request({
    method: 'POST',
    path: '/posts',
    body,
    schema: zPublishResult,
    timeoutMs: PUBLISH_TIMEOUT_MS,
  });
}

export function getLinkCardQueryOptions(api: ApiClient, url: string): UseQueryOptions<LinkEmbed> {
  return {
    queryKey: ['linkCard', url],
    queryFn: () => api.request({ path: '/link-card', query: { url }, schema: zLinkEmbed }),
    staleTime: Infinity,
  };
}

export function getDefaultInteractionSettingsQueryOptions(
  api: ApiClient,
): UseQueryOptions<InteractionSettings> {
  return {
    queryKey: ['interactionSettings'],
    queryFn: ({ signal }) =>
      api.request({ path: '/interaction-settings', schema: zInteractionSettings, signal }),
  };
}
