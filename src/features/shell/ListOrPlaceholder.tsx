import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLayoutMode } from '@/hooks/useLayoutMode';

interface ListOrPlaceholderProps extends ComponentProps<typeof EmptyState> {
  children: ReactNode;
}

/** A tab's first screen: its list, or a placeholder while the list has a pane of its own. */
export function ListOrPlaceholder({ children, ...placeholder }: ListOrPlaceholderProps): ReactNode {
  if (useLayoutMode() !== 'split') return children;

  return (
    <Screen>
      <EmptyState {...placeholder} />
    </Screen>
  );
}
