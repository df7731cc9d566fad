import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelinePosition } from '@/api/generated/types.gen';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { getDeviceId, getDeviceType } from '@/storage/deviceIdentity';
import { formatTimeOrDay } from '@/utils/formatTime';

export function describeOtherDevice({ deviceType }: TimelinePosition): string {
  return deviceType === getDeviceType() ? `your other ${deviceType}` : `your ${deviceType}`;
}

export function PositionMarker({ position }: { position: TimelinePosition }): ReactNode {
  const time = formatTimeOrDay(position.updatedAt, useServerTime());
  const isFromThisDevice = position.deviceId === getDeviceId();

  return (
    <View
      accessible
      className="min-h-8 flex-row flex-wrap items-center gap-x-2 bg-accentTint px-4 py-1.5"
    >
      <Logo size={15} />
      <Text variant="caption" weight="extrabold" tone="accent" className="grow">
        You stopped here
      </Text>
      <Text variant="caption" tone="accent">
        {isFromThisDevice ? time : `on ${describeOtherDevice(position)}, ${time}`}
      </Text>
    </View>
  );
}
