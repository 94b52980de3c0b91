import type { Poem, PoemCard, ReadDecision } from '@caesura/contract';
import { directionOf } from '@caesura/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReadingPaywall } from '@/features/paywall/paywall';
import { usePreferences } from '@/features/preferences/preferences';
import { alignmentOf, languageProps } from '@/ui/language-props';
import { Tappable } from '@/ui/tappable';
import { Text, Title } from '@/ui/text';
import { space } from '@/ui/theme';
import { Verse } from '@/ui/verse/verse';
import { Colophon } from './colophon';

function Heading({ of: { title, poet, language } }: { of: Poem | PoemCard }): ReactNode {
  const { t } = useTranslation();
  const alignSelf = directionOf(language ?? '') === 'rtl' ? 'flex-end' : 'flex-start';
  return (
    <View style={styles.heading}>
      <Title {...languageProps(language)} style={alignmentOf(language)}>
        {title || t('reader.untitled')}
      </Title>
      {poet && (
        <Tappable href={`/poet/${poet.id}`} style={[styles.poet, { alignSelf }]}>
          <Text variant="byline" tone="accent">
            {poet.name}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

/** The poem, or the paywall in its place. */
export function PoemPage({
  decision: { poem, card, resetsAt },
}: {
  decision: ReadDecision;
}): ReactNode {
  const { textSize, fitLines } = usePreferences();
  if (!poem) {
    return (
      <>
        {card && <Heading of={card} />}
        <ReadingPaywall resetsAt={resetsAt} />
      </>
    );
  }
  return (
    <View role="article">
      <Heading of={poem} />
      <Verse
        body={poem.body ?? ''}
        language={poem.language}
        scale={textSize / 100}
        fit={fitLines}
      />
      <Colophon poem={poem} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, marginBottom: space.md },
  poet: { marginTop: -space.xs, maxWidth: '100%' },
});
