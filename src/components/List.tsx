import { LegendList } from '@legendapp/list/react-native';
import type { LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import type { ViewStyle } from 'react-native';

const EMPTY_CONTENT_STYLE: ViewStyle = {
  display: 'flex',
  flexDirection: 'column',
  minHeight: '100%',
};

export type ListProps<Item> = Omit<LegendListProps<Item>, 'data' | 'renderItem' | 'children'> & {
  ref?: Ref<LegendListRef>;
  items: Item[];
  keyExtractor: (item: Item) => string;
  /** Rows are recycled: state inside one must be keyed by its item. */
  renderItem: (item: Item, index: number) => ReactNode;
};

/** A virtualized list that fills its parent and centres its empty state. */
export function List<Item>({ items, renderItem, ...listProps }: ListProps<Item>): ReactNode {
  return (
    <LegendList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      recycleItems
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={items.length === 0 ? EMPTY_CONTENT_STYLE : undefined}
      {...listProps}
    />
  );
}
