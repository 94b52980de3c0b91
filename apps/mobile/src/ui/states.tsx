import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '@/i18n/problems';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface NoticeProps {
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be, when there is none to show. */
export function Notice({ title, body, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="caesura" size={28} tone="accent" />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {body && (
        <Text tone="muted" centered>
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const barWidths = ['62%', '84%', '73%', '90%', '48%'] as const;

/** Grey bars, ragged like verse. */
export function Loading(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      {barWidths.map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  failureTitle?: string;
  children: (data: Data) => ReactNode;
}

/** A query's three states. What was loaded before stays in view when a refresh fails. */
export function Loaded<Data>({ query, failureTitle, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <Loading />;
  return (
    <Notice title={failureTitle ?? t('common.notLoaded')} body={describeFailure(query.error)}>
      <Button kind="outlined" label={t('common.retry')} onPress={() => void query.refetch()} />
    </Notice>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: 310,
    paddingVertical: 48,
  },
  actions: { marginTop: space.md, gap: space.sm },
  loading: { gap: space.lg, paddingVertical: space.xl },
  bar: { height: 14, borderRadius: radius.small, backgroundColor: colors.card },
}));
