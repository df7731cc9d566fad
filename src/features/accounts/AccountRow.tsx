import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUnreadNotificationCountQueryOptions } from '@/api/notifications';
import type { Account } from '@/auth/accounts';
import { getAccountScope } from '@/auth/AccountScope';
import { ActorName } from '@/components/ActorName';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useServices } from '@/services/DeviceServices';

/** At 100% text size. On a narrower screen "Sign in again" goes below the name. */
const MIN_INLINE_BADGE_WIDTH_PT = 350;

function useUnreadCount({ did, isActive, isSessionRevoked }: Account): number {
  const { api, queryClient } = getAccountScope(useServices(), did);
  const enabled = !isActive && !isSessionRevoked;
  const options = { ...getUnreadNotificationCountQueryOptions(api), enabled, staleTime: 0 };
  const { data = 0 } = useQuery(options, queryClient);
  return enabled ? data : 0;
}

function describeAccount(account: Account, unreadCount: number): string {
  const name = `${account.displayName}, @${account.handle}`;
  if (account.isSessionRevoked) return `${name}, Sign in again`;
  return unreadCount > 0 ? `${name}, ${unreadCount} unread` : name;
}

function RevokedBadge(): ReactNode {
  return (
    <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-control px-3.5 py-1">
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
  const isBadgeInline = useScaledWidth() >= MIN_INLINE_BADGE_WIDTH_PT;
  const revokedBadge = account.isSessionRevoked && <RevokedBadge />;

  return (
    <Pressable
      role="radio"
      aria-checked={account.isActive}
      aria-label={describeAccount(account, unreadCount)}
      feedback="highlight"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <Avatar uri={account.avatarUrl} size={48} />
      <View className="flex-1 items-start">
        <ActorName actor={account} />
        {!isBadgeInline && revokedBadge}
      </View>
      {isBadgeInline && revokedBadge}
      <CountBadge count={unreadCount} />
      {account.isActive && <Icon name="checkmark-circle" size={26} tone="accent" />}
    </Pressable>
  );
}
