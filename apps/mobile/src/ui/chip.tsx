import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { layout, radius, space, themedStyles } from './theme';

interface ChipProps extends TappableProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
  iconAfter?: IconName;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, isOn = false, icon, iconAfter, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isOn ? 'background' : 'ink';
  return (
    <Tappable aria-label={label} {...props}>
      <View style={[styles.pill, isOn && styles.on]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="note" tone={tone}>
          {label}
        </Text>
        {iconAfter && <Icon name={iconAfter} size={12} tone={tone} />}
      </View>
    </Tappable>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, layout.shrink]}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          isOn={option === value}
          label={labelOf(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: 11,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  on: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
