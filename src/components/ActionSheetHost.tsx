import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { actionSheetStore } from './actionSheet';
import { Sheet } from './Sheet';
import { SheetActionRows } from './SheetActionRows';

function closeActionSheet(): void {
  actionSheetStore.setState({ content: null });
}

export function ActionSheetHost(): ReactNode {
  const { content } = useStore(actionSheetStore);
  if (!content) return null;

  return (
    <Sheet title={content.title} onClose={closeActionSheet}>
      <SheetActionRows actions={content.actions} onClose={closeActionSheet} />
    </Sheet>
  );
}
