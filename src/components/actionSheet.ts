import { createStore } from 'zustand';

import type { MenuRowProps } from './MenuRow';

export interface SheetAction extends Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'disabled'
> {
  onPress: () => unknown;
}

interface ActionSheetContent {
  title: string;
  actions: SheetAction[];
}

export const actionSheetStore = createStore<{ content: ActionSheetContent | null }>(() => ({
  content: null,
}));

export function showActionSheet(content: ActionSheetContent): void {
  actionSheetStore.setState({ content });
}
