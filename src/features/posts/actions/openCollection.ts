import { router } from 'expo-router';

import type { CollectionEmbed } from '@/api/generated/types.gen';
import { getFeedRoute } from '@/navigation/routes';

import { openOnWeb } from './openOnWeb';

export function openCollection({ kind, uri }: CollectionEmbed): void {
  if (kind === 'starterPack') openOnWeb(uri);
  else router.push(getFeedRoute(uri));
}
