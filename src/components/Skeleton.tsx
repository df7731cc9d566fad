import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonListProps {
  rowCount?: number;
  /** One placeholder row, shaped like the content. */
  children: ReactNode;
}

export function SkeletonList({ rowCount = 8, children }: SkeletonListProps): ReactNode {
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      className="shrink overflow-hidden"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}

/** A placeholder for a line of text or an avatar; `className` gives its size. */
export function SkeletonShape({ className }: { className: string }): ReactNode {
  return <View className={`rounded-full bg-control ${className}`} />;
}

export function ActorListSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={12}>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <SkeletonShape className="h-12 w-12" />
        <View className="flex-1 gap-2">
          <SkeletonShape className="h-3.5 w-2/5" />
          <SkeletonShape className="h-3 w-3/5" />
        </View>
      </View>
    </SkeletonList>
  );
}
