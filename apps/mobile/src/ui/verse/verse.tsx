import { parseVerse } from '@caesura/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { columnWidth, margin, useColors } from '../theme';
import { HangingLine } from './hanging-line';
import { fittedSize, gapAbove, indentsAt, verseSize } from './metrics';
import { Ruler } from './ruler';

/** The reader's own size multiplies the system's, up to this. */
const largestScale = 3;

interface VerseProps {
  body: string;
  language: string | null;
  /** 1 is the usual size. */
  scale: number;
  fit: boolean;
}

export function Verse({ body, language, scale, fit }: VerseProps): ReactNode {
  const { ink } = useColors();
  const window = useWindowDimensions();
  // The guess is nearly always right, which spares a second setting after layout.
  const [width, setWidth] = useState(Math.min(window.width, columnWidth) - 2 * margin);
  const [widths, setWidths] = useState<number[]>([]);

  const { stanzas, texts, spaces } = useMemo(() => {
    const stanzas = parseVerse(body);
    const lines = stanzas.flatMap((stanza) => stanza.lines);
    return {
      stanzas,
      texts: lines.map((line) => line.text),
      spaces: lines.map((line) => line.indent),
    };
  }, [body]);

  const chosenSize = verseSize * Math.min(scale * window.fontScale, largestScale);
  const size = fit ? fittedSize({ spaces, widths }, chosenSize, width) : chosenSize;
  const indents = indentsAt(spaces, size, width);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that lies under another has no width on the web.
    if (layout.width > 0) setWidth(layout.width);
  };

  return (
    <View testID="verse" onLayout={onLayout}>
      {fit && <Ruler texts={texts} language={language} onMeasure={setWidths} />}
      {stanzas.map(({ gap, lines }, place) => (
        <View key={place} testID="stanza" style={{ marginTop: gapAbove(gap) * size }}>
          {lines.map(({ index, text }) => (
            <HangingLine
              key={[index, size, width, text].join()}
              text={text}
              language={language}
              size={size}
              indent={indents[index] ?? 0}
              color={ink}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
