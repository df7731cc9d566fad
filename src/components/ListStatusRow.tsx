import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ListStatusRowProps {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => unknown;
  endMessage?: string;
}

function StatusContent({
  hasMore,
  hasFailed,
  onRetry,
  endMessage = "That's everything",
}: ListStatusRowProps): ReactNode {
  const isOnline = useIsOnline();

  if (!hasMore || !isOnline) {
    return (
      <Text variant="small" tone="muted" className="text-center">
        {hasMore ? "More will load when you're back online" : endMessage}
      </Text>
    );
  }
  if (hasFailed) {
    return (
      <Button label="Try again" icon="refresh" variant="secondary" onPress={() => onRetry()} />
    );
  }
  return <Spinner />;
}

/** The edge of a paged list: loading more, failed, offline or complete. */
export function ListStatusRow(props: ListStatusRowProps): ReactNode {
  return (
    <View className="min-h-20 items-center justify-center px-4">
      <StatusContent {...props} />
    </View>
  );
}
