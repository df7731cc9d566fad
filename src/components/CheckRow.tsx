import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import type { MenuRowProps } from './MenuRow';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface CheckRowProps extends MenuRowProps {
  role: keyof typeof ICONS;
  isChecked: boolean;
}

export function CheckRow({ isChecked, ...rowProps }: CheckRowProps): ReactNode {
  const { checked, unchecked } = ICONS[rowProps.role];
  const indicator = (
    <Icon name={isChecked ? checked : unchecked} size={24} tone={isChecked ? 'accent' : 'muted'} />
  );
  return <MenuRow aria-checked={isChecked} trailing={indicator} {...rowProps} />;
}
