import { randomUUID } from 'node:crypto';

import type { SeedTarget } from './seed-target.js';
import { LABELER_DID } from './service-dids.js';
import type { NetworkState } from './state/network-state.js';

const CREATED_AT = '2024-03-12T00:00:00.000Z';
const GLOBAL_LABEL_VALUES = ['!hide', '!warn', 'porn', 'sexual', 'nudity', 'graphic-media'];
const CUSTOM_LABELS = [
  {
    identifier: 'spam',
    defaultSetting: 'hide',
    name: 'Spam',
    description: 'Unwanted or repeated posts.',
  },
  {
    identifier: 'rude',
    defaultSetting: 'warn',
    name: 'Rude',
    description: 'Impolite or insulting language.',
  },
];

/** Creates the account and service record of the labeler that every client subscribes to. */
export async function createDefaultLabeler(
  state: NetworkState,
  seedTarget: SeedTarget,
): Promise<void> {
  const { did } = state.accounts.create(
    { handle: 'moderation.test', email: 'moderation@labeler.example', password: randomUUID() },
    LABELER_DID,
  );
  const policies = {
    labelValues: [...GLOBAL_LABEL_VALUES, ...CUSTOM_LABELS.map(({ identifier }) => identifier)],
    labelValueDefinitions: CUSTOM_LABELS.map(
      ({ identifier, defaultSetting, name, description }) => ({
        identifier,
        defaultSetting,
        severity: 'inform',
        blurs: 'content',
        locales: [{ lang: 'en', name, description }],
      }),
    ),
  };
  await seedTarget.putRecord({
    did,
    collection: 'app.bsky.actor.profile',
    rkey: 'self',
    record: { displayName: 'Moderation Service', createdAt: CREATED_AT },
  });
  await seedTarget.putRecord({
    did,
    collection: 'app.bsky.labeler.service',
    rkey: 'self',
    record: { policies, createdAt: CREATED_AT },
  });
}
