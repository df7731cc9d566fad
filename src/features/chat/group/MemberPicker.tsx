import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { ActorSearchList } from '../people/ActorSearchList';

interface MemberPickerProps {
  selectedActors: Actor[];
  /** People who are in the group already. */
  memberDids?: string[];
  onChange: (selectedActors: Actor[]) => void;
}

export function MemberPicker({
  selectedActors,
  memberDids,
  onChange,
}: MemberPickerProps): ReactNode {
  function isSelected({ did }: Actor): boolean {
    return selectedActors.some((actor) => actor.did === did);
  }

  function toggleActor(actor: Actor): void {
    if (memberDids?.includes(actor.did)) return;
    const otherActors = selectedActors.filter(({ did }) => did !== actor.did);
    onChange(isSelected(actor) ? otherActors : [actor, ...otherActors]);
  }

  function renderCheckbox(actor: Actor): ReactNode {
    if (memberDids?.includes(actor.did)) {
      return (
        <Text variant="caption" tone="muted">
          Member
        </Text>
      );
    }
    return (
      <IconButton
        role="checkbox"
        aria-checked={isSelected(actor)}
        label={actor.displayName}
        icon={isSelected(actor) ? 'checkmark' : 'add'}
        variant={isSelected(actor) ? 'primary' : 'filled'}
        onPress={() => toggleActor(actor)}
      />
    );
  }

  return (
    <>
      <ActorSearchList onSelect={toggleActor} renderTrailing={renderCheckbox} />
      {selectedActors.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="grow-0 border-t border-border"
          contentContainerClassName="gap-2 px-4 py-2.5"
        >
          {selectedActors.map((actor) => (
            <Button
              key={actor.did}
              label={actor.displayName}
              aria-label={`Deselect ${actor.displayName}`}
              icon="close"
              variant="secondary"
              size="small"
              onPress={() => toggleActor(actor)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
