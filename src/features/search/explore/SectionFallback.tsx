import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { QueryFallbackProps } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A `QueryFallback` small enough to leave the other sections in view. */
export function SectionFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return skeleton;

  return (
    <View className="mx-4 mb-2 min-h-14 flex-row flex-wrap items-center gap-x-2.5 rounded-card bg-accentTint px-4 py-1.5">
      <Icon name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'} tone="accent" />
      <Text variant="small" className="min-w-32 flex-1 py-1.5">
        {isOnline ? "Couldn't load these." : "These will load when you're back online."}
      </Text>
      {isOnline && (
        <Button label="Try again" variant="link" size="inline" onPress={() => query.refetch()} />
      )}
    </View>
  );
}
