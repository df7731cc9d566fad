import { router } from 'expo-router';

import { getProfileRoute } from '@/navigation/routes';

/** `actor` is a DID or a handle. */
export function openProfile(actor: string): void {
  router.push(getProfileRoute(actor));
}
