import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { actionSheetStore } from './actionSheet';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { waitForModalDismissal } from './waitForModalDismissal';

function closeActionSheet(): void {
  actionSheetStore.setState({ content: null });
}

export function ActionSheetHost(): ReactNode {
  const { content } = useStore(actionSheetStore);
  if (!content) return null;

  return (
    <Sheet title={content.title} onClose={closeActionSheet}>
      {content.actions.map(({ onPress, ...row }) => (
        <MenuRow
          key={row.label}
          {...row}
          trailing={null}
          onPress={() => {
            closeActionSheet();
            void waitForModalDismissal().then(onPress);
          }}
        />
      ))}
    </Sheet>
  );
}
