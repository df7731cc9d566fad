import type { ReactNode } from 'react';

import type { SheetAction } from './actionSheet';
import { MenuRow } from './MenuRow';
import { waitForModalDismissal } from './waitForModalDismissal';

interface SheetActionRowsProps {
  actions: SheetAction[];
  /** Closes the surrounding sheet. The pressed action runs afterwards. */
  onClose: () => void;
}

export function SheetActionRows({ actions, onClose }: SheetActionRowsProps): ReactNode {
  return actions.map(({ onPress, ...row }) => (
    <MenuRow
      key={row.label}
      {...row}
      trailing={null}
      onPress={() => {
        onClose();
        void waitForModalDismissal().then(onPress);
      }}
    />
  ));
}
