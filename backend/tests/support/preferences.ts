import { app } from '@bsky/sdk/lexicons';

/** Replaces the preferences as another app would. The backend caches them from its first read. */
export async function putPreferences({ client }, preferences) {
  await client.call(app.bsky.actor.putPreferences, { preferences }, { service: null });
}
