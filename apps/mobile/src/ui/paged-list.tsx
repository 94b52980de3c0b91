import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/device/list';
import { Button } from './button';
import { Loaded } from './states';
import { Text } from './text';
import { layout, space } from './theme';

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
  const hasNext = Boolean(query.data?.nextCursor);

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
    <List
      // Each page opens at its top.
      key={page}
      items={query.data?.items ?? []}
      keyOf={({ id }) => id}
      onRefresh={query.refetch}
      renderItem={(item) => <View style={layout.column}>{renderItem(item)}</View>}
      header={<View style={layout.column}>{header}</View>}
      footer={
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
