import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ListProps } from './types';

/**
 * Lists are short, so a browser draws them whole. FlashList would lose its rows when they arrive
 * under another screen, and its recycling would shuffle the order for Tab and screen readers.
 */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
}: ListProps<Item>): ReactNode {
  return (
    <ScrollView>
      {header}
      {items.map((item) => (
        <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
      ))}
      {footer}
    </ScrollView>
  );
}
