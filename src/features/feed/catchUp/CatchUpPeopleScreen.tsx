import type { ReactNode } from 'react';

import type { CatchUpPerson } from '@/api/generated/types.gen';
import { ActorRow } from '@/components/ActorRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/utils/formatCount';

import { DigestGate } from './DigestGate';
import { openCatchUpPosts } from './openCatchUpPosts';

function PersonRow({ actor, postCount }: CatchUpPerson): ReactNode {
  return (
    <ActorRow
      actor={actor}
      onPress={() => openCatchUpPosts({ actorDid: actor.did })}
      trailing={
        <Text variant="small" weight="bold" tone="muted">
          {formatQuantity(postCount, 'post')}
        </Text>
      }
    />
  );
}

export function CatchUpPeopleScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="By person" />} edges={['top', 'bottom']}>
      <DigestGate>
        {({ digest }) => (
          <List
            items={digest.people}
            keyExtractor={(person) => person.actor.did}
            renderItem={(person) => <PersonRow {...person} />}
          />
        )}
      </DigestGate>
    </Screen>
  );
}
