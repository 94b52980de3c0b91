import type { Poem } from '@caesura/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

/** Where the text and its picture come from. */
export function Colophon({
  poem: { sourceTitle, sourceUrl, poet, picture },
}: {
  poem: Poem;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.colophon}>
      {sourceTitle && sourceUrl ? (
        <Tappable href={sourceUrl} style={styles.source}>
          <Text variant="note" tone="muted">
            {t('reader.source')}{' '}
            <Text variant="note" tone="muted" style={styles.link}>
              {t('reader.wikisource', { page: sourceTitle })}
            </Text>
          </Text>
        </Tappable>
      ) : (
        poet && (
          <Text variant="note" tone="muted" style={styles.source}>
            {t('reader.publishedBy', { name: poet.name })}
          </Text>
        )
      )}
      {picture && (
        <Text variant="tab" tone="muted" style={styles.credit}>
          {t('reader.picture', { credit: picture.credit })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  colophon: { marginTop: space.xl, borderTopWidth: 1, borderColor: colors.rule },
  link: { textDecorationLine: 'underline' },
  source: { paddingTop: space.md, paddingBottom: space.sm },
  credit: { marginBottom: space.sm },
}));
