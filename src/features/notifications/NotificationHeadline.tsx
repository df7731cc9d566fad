import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Span, Text } from '@/components/Text';
import { isolateName } from '@/utils/isolateName';

import { describeAction } from './describeGroup';
import type { NotificationGroup } from './groupNotifications';

interface NotificationHeadlineProps {
  group: NotificationGroup;
  age: string;
}

export function NotificationHeadline({ group, age }: NotificationHeadlineProps): ReactNode {
  return (
    <View className="flex-row justify-between gap-2.5">
      <Text className="shrink">
        <Span weight="extrabold">{isolateName(group.newest.author.displayName)}</Span>
        {` ${describeAction(group)} `}
        <Text variant="small" tone="muted">
          {age}
        </Text>
      </Text>
      {group.isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accentText" />}
    </View>
  );
}
