import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ActorSummary, RestrictionType } from '@/api/generated/types.gen';
import { getRestrictedActorsQueryOptions } from '@/api/relationships';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { setRestriction } from '@/features/posts/moderation/actorModeration';
import { ActorList } from '@/features/posts/people/ActorList';
import { RELATIONSHIP_FIELDS, useRelationship } from '@/features/posts/people/relationships';

import { RESTRICTION_TEXTS } from './restrictionTexts';

interface RestrictionButtonProps {
  actor: ActorSummary;
  type: RestrictionType;
}

function RestrictionButton({ actor, type }: RestrictionButtonProps): ReactNode {
  const scope = useAccountScope();
  const isActive = useRelationship(actor)[RELATIONSHIP_FIELDS[type]];
  const { applyLabel, removeLabel } = RESTRICTION_TEXTS[type];
  const label = isActive ? removeLabel : applyLabel;

  return (
    <Button
      size="small"
      variant={isActive ? 'secondary' : 'destructive'}
      label={label}
      aria-label={`${label} ${actor.displayName}`}
      onPress={() => void setRestriction(scope, actor, { type, isActive: !isActive })}
    />
  );
}

export function RestrictedAccountsScreen({ type }: { type: RestrictionType }): ReactNode {
  const query = useInfiniteQuery(getRestrictedActorsQueryOptions(useAccountScope().api, type));
  const { icon, title, empty } = RESTRICTION_TEXTS[type];

  return (
    <Screen edges={['top', 'bottom']} header={<StackHeader title={title} />}>
      <ActorList
        query={query}
        renderAction={(actor) => <RestrictionButton actor={actor} type={type} />}
        emptyState={<EmptyState icon={icon} {...empty} />}
      />
    </Screen>
  );
}
