import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CatchUp, CatchUpDigest } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonShape } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { formatQuantity } from '@/utils/formatCount';

import { useCatchUp } from './useCatchUp';

const AVATAR_PLACEHOLDER_COUNT = 10;

function ScanProgress({ catchUp }: { catchUp: CatchUp | undefined }): ReactNode {
  return (
    <>
      <View className="m-4 min-h-36 justify-center gap-1 rounded-card bg-accentTint p-4">
        <Text variant="title">Catching up…</Text>
        <Text variant="small" tone="muted" className="mb-3">
          {catchUp
            ? `${formatQuantity(catchUp.scannedPostCount, 'post')} so far`
            : 'Looking for new posts'}
        </Text>
        <ProgressBar label="Catching up" fraction={catchUp?.progress ?? 0} />
      </View>
      <View className="flex-row gap-3 overflow-hidden border-b border-border px-4 pb-4">
        {Array.from({ length: AVATAR_PLACEHOLDER_COUNT }, (_, index) => (
          <SkeletonShape key={index} className="h-14 w-14" />
        ))}
      </View>
      <PostListSkeleton />
    </>
  );
}

export interface DigestProps {
  catchUpId: string;
  digest: CatchUpDigest;
}

/** Renders `children` once there is a digest with posts, and the state of the scan until then. */
export function DigestGate({
  children,
}: {
  children: (props: DigestProps) => ReactNode;
}): ReactNode {
  const query = useCatchUp();
  const catchUp = query.data;

  if (!catchUp?.digest) {
    return <QueryFallback query={query} skeleton={<ScanProgress catchUp={catchUp} />} />;
  }
  if (catchUp.digest.postCount === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        title="You're all caught up"
        message="There's nothing new in Following."
        action={{ label: 'Back to Home', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return children({ catchUpId: catchUp.id, digest: catchUp.digest });
}
