import type { PublishingNeed } from '@caesura/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '@/api/api-error';
import { useAccountId } from '@/api/session';
import { describeFailure } from '@/i18n/problems';
import { Button } from '@/ui/button';
import { Problem } from '@/ui/text';
import { space } from '@/ui/theme';
import type { Editor } from './use-editor';

// Hermes has no Intl.ListFormat.
function describeNeeds(needs: PublishingNeed[], t: TFunction): string {
  const words = needs.map((need): string => t(`editor.need.${need}`));
  const last = words.pop() ?? '';
  return t('editor.needs', {
    list: words.length > 0 ? t('editor.needsLast', { list: words.join(', '), last }) : last,
  });
}

/** Why the poem is not saved or published, and the way on. */
export function SaveProblems({
  editor: { needs, failure, retry, saveSeparately },
}: {
  editor: Editor;
}): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAccountId() !== null;
  if (needs.length === 0 && !failure) return null;

  // In each of these the draft's place on the server is no longer ours to write to.
  const isDisplaced = failedWith(failure, 'revision_conflict', 'not_found', 'not_yours');
  return (
    <View style={styles.problems}>
      {needs.length > 0 && <Problem>{describeNeeds(needs, t)}</Problem>}
      {isDisplaced && (
        <>
          <Problem>{t('editor.conflict')}</Problem>
          <Button label={t('editor.saveCopy')} onPress={saveSeparately} />
        </>
      )}
      {failure && !isDisplaced && (
        <>
          <Problem>{t('editor.failed', { reason: describeFailure(failure) })}</Problem>
          {isSignedIn ? (
            <Button label={t('common.retry')} onPress={retry} />
          ) : (
            <Button label={t('signIn.title')} href="/sign-in" />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problems: { alignItems: 'flex-start', paddingVertical: space.xs },
});
