import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors } from './theme';

export type Tone = 'ink' | 'muted' | 'accent' | 'background';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useColors()[tone];
  return (
    <NativeText
      {...props}
      style={[styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

export function Title(props: TextProps): ReactNode {
  return <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} {...props} />;
}

/** What went wrong, announced as it appears. Renders nothing without a message. */
export function Problem({ children }: { children?: string | null }): ReactNode {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="note" tone="accent">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
