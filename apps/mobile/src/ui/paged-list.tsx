import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Loaded } from './states';
import { Text } from './text';
import { layout, space } from './theme';

/** Enough to lay out a whole page, so that a keyboard or a screen reader reaches every card. */
const drawDistance = 2400;

interface PagedListProps<Item> {
  query: UseQueryResult<{ items: Item[]; nextCursor: string | null }>;
  page: number;
  onTurn: (page: number) => void;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** One page of a list. It ends there until the reader turns the page. */
export function PagedList<Item extends { id: string }>({
  query,
  page,
  onTurn,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasNext = Boolean(query.data?.nextCursor);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [page]);

  const refresh = (): void => {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  };

  const turns = (page > 1 || hasNext) && (
    <View style={[layout.spread, styles.turns]}>
      {page > 1 && (
        <Button icon="back" label={t('pages.previous')} onPress={() => onTurn(page - 1)} />
      )}
      <Text variant="note" tone="muted">
        {t('pages.number', { number: page })}
      </Text>
      {hasNext && (
        <Button iconAfter="forward" label={t('pages.next')} onPress={() => onTurn(page + 1)} />
      )}
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={query.data?.items}
      keyExtractor={({ id }) => id}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={refresh}
      renderItem={({ item }) => <View style={layout.column}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
      ListFooterComponent={
        <View style={[layout.column, styles.foot]}>
          <Loaded query={query}>{({ items }) => items.length === 0 && empty}</Loaded>
          {turns}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  foot: { paddingBottom: space.xl },
  turns: { flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
});
