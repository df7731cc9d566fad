import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useLayoutMode } from '@/hooks/useLayoutMode';

interface ListOrPlaceholderProps extends ComponentProps<typeof EmptyState> {
  children: ReactNode;
}

/** A tab's first screen: its list, or a placeholder while the list has a pane of its own. */
export function ListOrPlaceholder({ children, ...placeholder }: ListOrPlaceholderProps): ReactNode {
  return useLayoutMode() === 'split' ? <EmptyState {...placeholder} /> : children;
}
