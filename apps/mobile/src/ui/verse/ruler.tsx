import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { serif } from '../theme';
import { verseSize } from './metrics';
import type { RulerProps } from './types';

/** A longer line wraps at any size. Cutting it keeps every line on one row of the ruler. */
const longestLine = 300;

/** Sets all lines, unseen, in a box too wide for any to wrap. */
export function Ruler({ texts, onMeasure }: RulerProps): ReactNode {
  return (
    <View aria-hidden style={styles.hidden}>
      <Text
        testID="verse-ruler"
        allowFontScaling={false}
        style={styles.text}
        onTextLayout={({ nativeEvent }) =>
          onMeasure(nativeEvent.lines.map(({ width }) => width / verseSize))
        }
      >
        {texts.map((text) => text.slice(0, longestLine)).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { height: 0, overflow: 'hidden' },
  text: {
    position: 'absolute',
    width: 2 * longestLine * verseSize,
    fontFamily: serif.regular,
    fontSize: verseSize,
  },
});
