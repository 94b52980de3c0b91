import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { ListProps } from './types';

export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  onRefresh,
}: ListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A poem that is new at the top should be seen, not tucked above the view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={onRefresh && refresh}
    />
  );
}
