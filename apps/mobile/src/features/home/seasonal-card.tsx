import type { Catalogue } from '@caesura/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/ui/picture';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { onPicture, radius, space } from '@/ui/theme';

export function SeasonalCard({ picture }: Pick<Catalogue['seasonal'], 'picture'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <Tappable href="/seasonal">
        <Picture url={picture?.url} mood="night" style={styles.picture}>
          <LinearGradient colors={onPicture.shade} style={styles.caption}>
            <Text variant="heading" style={styles.words}>
              {t('seasonal.title')}
            </Text>
            <Text variant="note" style={styles.words}>
              {t('seasonal.lead')}
            </Text>
          </LinearGradient>
        </Picture>
      </Tappable>
      {picture && (
        <Text variant="tab" tone="muted">
          {t('reader.picture', { credit: picture.credit })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6, marginTop: space.xs },
  picture: { minHeight: 196, justifyContent: 'flex-end', borderRadius: radius.large },
  caption: { padding: 18, paddingTop: 56 },
  words: { color: onPicture.ink },
});
