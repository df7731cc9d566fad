import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUnreadNotificationCountQueryOptions } from '@/api/notifications';
import type { Account } from '@/auth/accounts';
import { getAccountScope } from '@/auth/AccountScope';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useServices } from '@/services/DeviceServices';

interface AccountStatusProps {
  account: Account;
  unreadCount: number;
}

function useUnreadCount({ did, isActive, isSessionRevoked }: Account): number {
  const { api, queryClient } = getAccountScope(useServices(), did);
  const enabled = !isActive && !isSessionRevoked;
  const options = { ...getUnreadNotificationCountQueryOptions(api), enabled, staleTime: 0 };
  const { data = 0 } = useQuery(options, queryClient);
  return enabled ? data : 0;
}

function describeAccount({ account, unreadCount }: AccountStatusProps): string {
  const name = `${account.displayName}, @${account.handle}`;
  if (account.isSessionRevoked) return `${name}, Sign in again`;
  return unreadCount > 0 ? `${name}, ${unreadCount} unread` : name;
}

function AccountStatus({ account, unreadCount }: AccountStatusProps): ReactNode {
  if (account.isActive) return <Icon name="checkmark-circle" size={26} tone="accent" />;
  if (!account.isSessionRevoked) return <CountBadge count={unreadCount} />;

  return (
    <View className="min-h-9 max-w-[45%] flex-row items-center gap-1.5 rounded-full bg-control px-3.5 py-1">
      <Icon name="alert-circle" size={17} tone="danger" />
      <Text variant="small" weight="extrabold" tone="danger" className="shrink">
        Sign in again
      </Text>
    </View>
  );
}

interface AccountRowProps {
  account: Account;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactNode {
  const unreadCount = useUnreadCount(account);

  return (
    <Pressable
      role="radio"
      aria-checked={account.isActive}
      aria-label={describeAccount({ account, unreadCount })}
      feedback="highlight"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <Avatar uri={account.avatarUrl} size={48} />
      <View className="flex-1 items-start">
        <Text weight="extrabold" numberOfLines={1}>
          {account.displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          @{account.handle}
        </Text>
      </View>
      <AccountStatus account={account} unreadCount={unreadCount} />
    </Pressable>
  );
}
