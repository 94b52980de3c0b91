import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { layout, space, themedStyles } from './theme';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A name over a rule, with a count or a mark at its end. */
export function Row({
  label,
  end,
  ...props
}: TappableProps & { label: string; end?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...props} style={[layout.spread, styles.row]}>
      <Text variant="prose" style={layout.shrink}>
        {label}
      </Text>
      {end}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { marginTop: space.xl },
  title: { marginBottom: space.sm },
  row: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.rule },
}));
