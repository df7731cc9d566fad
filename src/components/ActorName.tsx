import type { ReactNode } from 'react';

import type { Actor } from '@/api/generated/types.gen';

import { Text } from './Text';

/** The display name above the handle, one line each. */
export function ActorName({ actor }: { actor: Pick<Actor, 'displayName' | 'handle'> }): ReactNode {
  return (
    <>
      <Text weight="extrabold" numberOfLines={1}>
        {actor.displayName}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        @{actor.handle}
      </Text>
    </>
  );
}
