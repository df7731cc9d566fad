import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NotificationFilter } from '@/api/generated/types.gen';
import { ChipTabs } from '@/components/ChipTabs';
import type { TabOption } from '@/components/ChipTabs';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { NotificationList } from './NotificationList';

const FILTER_OPTIONS: TabOption<NotificationFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'mentions', label: 'Mentions only' },
];

export function NotificationsScreen(): ReactNode {
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Notification settings"
      onPress={() => router.push('/settings/notifications')}
    />
  );

  return (
    <Screen header={<TabHeader title="Notifications" trailing={settingsButton} />}>
      <ChipTabs label="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <View className="flex-1 border-t border-border">
        <NotificationList key={filter} filter={filter} />
      </View>
    </Screen>
  );
}
