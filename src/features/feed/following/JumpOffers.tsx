import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/toast';
import { getPositionStore } from '@/storage/timelineStorage';
import { FLOATING_SHADOW } from '@/theme/shadows';

import { describeOtherDevice } from './PositionMarker';
import { acceptRemoteOffer, undoJumpToTop } from './timelineJumps';
import { getTimelineStore, useTimelineState } from './timelineStore';

interface JumpOfferProps {
  icon: IconName;
  label: string;
  onAccept: () => Promise<void>;
  onDismiss: () => void;
}

function JumpOffer({ icon, label, onAccept, onDismiss }: JumpOfferProps): ReactNode {
  const jump = useMutation({ mutationFn: onAccept, onError: showErrorToast });

  return (
    <View
      className="max-w-full flex-row items-center rounded-full border border-border bg-surfaceRaised pl-4"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Button
        variant="link"
        size="inline"
        icon={icon}
        label={label}
        isLoading={jump.isPending}
        onPress={() => jump.mutate()}
        className="shrink"
      />
      <IconButton variant="plain" icon="close" label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

/** The jumps that the user can take or dismiss. Neither ever happens by itself. */
export function JumpOffers(): ReactNode {
  const scope = useAccountScope();
  const positionStore = getPositionStore(scope.did);
  const remoteOffer = useStore(positionStore, (state) => state.remoteOffer);
  const returnAnchor = useTimelineState((state) => state.returnAnchor);

  return (
    <View
      aria-live="polite"
      className="absolute bottom-3 max-w-[92%] items-center gap-2 self-center"
    >
      {remoteOffer && (
        <JumpOffer
          icon="sync"
          label={`Continue from ${describeOtherDevice(remoteOffer)}`}
          onAccept={() => acceptRemoteOffer(scope, remoteOffer)}
          onDismiss={() => positionStore.setState({ remoteOffer: null })}
        />
      )}
      {returnAnchor && (
        <JumpOffer
          icon="arrow-down"
          label="Back to where you were"
          onAccept={() => undoJumpToTop(scope, returnAnchor)}
          onDismiss={() => getTimelineStore(scope.did).setState({ returnAnchor: null })}
        />
      )}
    </View>
  );
}
