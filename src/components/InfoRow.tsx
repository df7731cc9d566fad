import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';

interface InfoRowProps {
  icon: IconName;
  label: string;
  description: string;
}

/** States a fact. Unlike a `MenuRow`, it cannot be pressed. */
export function InfoRow({ icon, label, description }: InfoRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-2">
      <IconCircle icon={icon} className="bg-accentTint" />
      <RowLabel label={label} description={description} />
    </View>
  );
}
