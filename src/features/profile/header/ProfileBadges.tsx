import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface Badge {
  label: string;
  icon?: IconName;
}

function listBadges({ relationship, labelNames }: Profile): Badge[] {
  const badges: Badge[] = [];
  if (relationship.isFollowedBy) badges.push({ label: 'Follows you' });
  if (relationship.isMuted) badges.push({ label: 'Muted', icon: 'volume-mute-outline' });
  else if (relationship.areRepostsMuted) badges.push({ label: 'Reposts muted', icon: 'repeat' });
  for (const label of labelNames) badges.push({ label, icon: 'pricetag-outline' });
  return badges;
}

export function ProfileBadges({ profile }: { profile: Profile }): ReactNode {
  const badges = listBadges(profile);
  if (badges.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {badges.map(({ label, icon }) => (
        <View
          key={`${icon}/${label}`}
          className="max-w-full flex-row items-center gap-1 rounded-full bg-control px-2.5 py-1"
        >
          {icon && <Icon name={icon} size={15} tone="muted" />}
          <Text variant="caption" weight="bold" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
