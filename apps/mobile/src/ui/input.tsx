import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { radius, space, themedStyles, typography, useColors } from './theme';

export interface BareInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** Takes text as it is typed: no corrections and no capitals, unless a caller asks for them. */
export function BareInput({ label, style, ...props }: BareInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      {...props}
      style={[{ color: colors.ink }, style]}
    />
  );
}

export interface InputProps extends BareInputProps {
  before?: ReactNode;
  after?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  before,
  after,
  isInvalid = false,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {before}
      <BareInput
        {...props}
        aria-invalid={isInvalid}
        style={styles.text}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {after}
    </View>
  );
}

export function SearchInput(props: InputProps): ReactNode {
  return (
    <Input
      placeholder={props.label}
      role="searchbox"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      before={<Icon name="search" size={20} tone="muted" />}
      {...props}
    />
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.accent },
  text: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontSize: typography.body.fontSize },
}));
