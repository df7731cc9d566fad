import type { ReactNode } from 'react';

import type { CatchUpPerson } from '@/api/generated/types.gen';
import { ActorRow } from '@/components/ActorRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { formatCount, formatQuantity } from '@/utils/formatCount';

import { DigestGate } from './DigestGate';
import { openCatchUpPosts } from './openCatchUpPosts';

/** At 100% text size. On a narrower screen the count leaves out its noun. */
const MIN_FULL_COUNT_WIDTH_PT = 310;

function PersonRow({ actor, postCount }: CatchUpPerson): ReactNode {
  const isAbbreviated = useScaledWidth() < MIN_FULL_COUNT_WIDTH_PT;

  return (
    <ActorRow
      actor={actor}
      onPress={() => openCatchUpPosts({ actorDid: actor.did })}
      trailing={
        <Text variant="small" weight="bold" tone="muted">
          {isAbbreviated ? formatCount(postCount) : formatQuantity(postCount, 'post')}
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
