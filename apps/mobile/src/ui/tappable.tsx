import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchTarget } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Makes it a real link, which a browser can also open in a new tab. */
  href?: Href;
  replace?: boolean;
}

// The look has a prop of its own because `Link` overwrites its child's `style`.
function Surface({ look, ...props }: PressableProps & { look: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        styles.target,
        look,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ href, replace, style, ...props }: TappableProps): ReactNode {
  if (!href) return <Surface role="button" {...props} look={style} />;
  return (
    <Link href={href} replace={replace} asChild>
      <Surface {...props} look={style} />
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
