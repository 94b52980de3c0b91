import type { Mood } from '@caesura/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { languageProps } from './language-props';
import { Picture } from './picture';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface CardProps {
  href: Href;
  title: string;
  language: string | null;
  note: string;
  pictureUrl: string | null;
  mood?: Mood;
}

/** A poem in a list. */
export function Card({ href, title, language, note, pictureUrl, mood }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable href={href} testID="card" style={styles.card}>
      <Picture url={pictureUrl} mood={mood} style={styles.thumbnail} />
      <View style={styles.words}>
        <Text
          {...languageProps(language)}
          variant="cardTitle"
          numberOfLines={2}
          style={styles.line}
        >
          {title}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={2} style={[styles.line, styles.note]}>
          {note}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  thumbnail: { width: 58, height: 58, borderRadius: radius.small },
  words: { flex: 1, paddingBottom: space.xs },
  // Titles in any direction stay beside their pictures.
  line: { textAlign: 'left' },
  note: { writingDirection: 'ltr' },
}));
