import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Pressable } from './Pressable';
import type { PressableProps } from './Pressable';
import { RowLabel } from './RowLabel';

export interface MenuRowProps extends PressableProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Defaults to a chevron; pass null for a row that opens no screen. */
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  trailing,
  ...props
}: MenuRowProps): ReactNode {
  const tone = isDestructive ? 'danger' : 'default';

  return (
    <Pressable
      feedback="highlight"
      className={`min-h-14 flex-row items-center gap-3.5 px-4 py-2 ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      {icon && <IconCircle icon={icon} tone={tone} className="bg-control" />}
      <RowLabel label={label} description={description} tone={tone} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </Pressable>
  );
}
