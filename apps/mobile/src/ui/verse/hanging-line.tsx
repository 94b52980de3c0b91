import { directionOf } from '@caesura/domain';
import { useState, type ReactNode } from 'react';
import { Text, View, type TextLayoutEvent, type ViewStyle } from 'react-native';
import { alignmentOf } from '../language-props';
import { serif } from '../theme';
import { hang, leading } from './metrics';
import type { HangingLineProps } from './types';

/**
 * React Native has no `text-indent`. The line is first set whole; if it wraps, it is cut where its
 * first row ended and the rest is set deeper. The parent gives it a new key when the measure changes.
 */
export function HangingLine({ text, language, size, indent, color }: HangingLineProps): ReactNode {
  const [cut, setCut] = useState<number | null>(null);
  const isRightToLeft = directionOf(language ?? '') === 'rtl';
  // Android takes a row's direction from its first letter, which may be of another script.
  const mark = isRightToLeft ? '\u200F' : '';
  const inset = (depth: number): ViewStyle =>
    isRightToLeft ? { paddingRight: depth } : { paddingLeft: depth };

  const findCut = ({ nativeEvent: { lines } }: TextLayoutEvent): void => {
    const [first, second] = lines;
    if (first && second) setCut(first.text.length - mark.length);
  };

  const type = {
    allowFontScaling: false,
    textBreakStrategy: 'simple',
    android_hyphenationFrequency: 'none',
    style: {
      fontFamily: serif.regular,
      fontSize: size,
      lineHeight: size * leading,
      color,
      ...alignmentOf(language),
    },
  } as const;

  return (
    <View
      accessible
      accessibilityLabel={text}
      accessibilityLanguage={language ?? undefined}
      testID="verse-line"
      style={inset(indent)}
    >
      <Text {...type} onTextLayout={cut === null ? findCut : undefined}>
        {mark + text.slice(0, cut ?? undefined).trimEnd()}
      </Text>
      {cut !== null && (
        <View testID="verse-turnover" style={inset(hang * size)}>
          <Text {...type}>{mark + text.slice(cut).trimStart()}</Text>
        </View>
      )}
    </View>
  );
}
