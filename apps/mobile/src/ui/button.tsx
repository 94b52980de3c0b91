import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { layout, radius, space, themedStyles, useColors } from './theme';

interface ButtonProps extends TappableProps {
  label: string;
  /** A screen has one `filled` button at most: its main action. */
  kind?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  iconAfter?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'plain',
  icon,
  iconAfter,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = kind === 'filled' ? 'background' : 'accent';
  return (
    <Tappable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.plain, styles[kind], style]}
    >
      {isBusy && <ActivityIndicator size={16} color={colors[tone]} />}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="action" tone={tone} centered style={layout.shrink}>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={16} tone={tone} />}
    </Tappable>
  );
}

export function IconButton({
  icon,
  label,
  style,
  ...props
}: TappableProps & { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...props} style={[styles.plain, style]}>
      <Icon name={icon} />
    </Tappable>
  );
}

const pill = { borderRadius: radius.round, paddingHorizontal: 20, paddingVertical: space.md };

const useStyles = themedStyles((colors) => ({
  plain: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  filled: { ...pill, backgroundColor: colors.accent },
  outlined: { ...pill, borderWidth: 1, borderColor: colors.rule },
}));
