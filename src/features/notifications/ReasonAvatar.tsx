import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';

import type { NotificationGroup } from './groupNotifications';
import { REASON_STYLES } from './reasonStyles';

export function ReasonAvatar({ group }: { group: NotificationGroup }): ReactNode {
  const { author, reason } = group.newest;
  const { icon, badgeClass = 'bg-accentText' } = REASON_STYLES[reason];
  const borderClass = group.isUnread ? 'border-accentTint' : 'border-background';

  return (
    <View>
      <Avatar uri={author.avatarUrl} size={44} />
      <View
        className={`absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 ${borderClass} ${badgeClass}`}
      >
        <Icon name={icon} size={12} tone="inverse" />
      </View>
    </View>
  );
}
