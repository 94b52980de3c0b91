import type { TextRule } from '@caesura/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeTextProblem } from '@/i18n/problems';
import { Input, type InputProps } from './input';
import { Problem, Text } from './text';

interface LabelledProps {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, problem, children }: LabelledProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="action">
        {label}
      </Text>
      {children}
      <Problem>{problem}</Problem>
      {hint && !problem && (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export interface FieldProps extends InputProps {
  name: string;
  rule: TextRule;
  /** Drops what the server would drop before it applies the rule. */
  tidy?: (text: string) => string;
  hint?: string;
  /** Said when the text does not follow the rule's pattern. */
  formatHint?: string;
}

/** A text input of the surrounding react-hook-form, checked by one of the domain's rules. */
export function Field({
  name,
  rule,
  tidy = (text) => text,
  hint,
  formatHint,
  ...props
}: FieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({
    name,
    rules: { validate: (text) => describeTextProblem(tidy(text), rule, formatHint) },
  });
  return (
    <Labelled label={props.label} hint={hint} problem={error?.message}>
      <Input
        {...props}
        ref={ref}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
