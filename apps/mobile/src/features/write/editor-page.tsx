import type { Poem } from '@caesura/contract';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '@/device/keyboard';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { layout, space } from '@/ui/theme';
import { Details } from './details';
import { LeaveGuard } from './leave-guard';
import { PenNameSheet } from './pen-name-sheet';
import { SaveProblems } from './save-problems';
import { useEditor, type Editor } from './use-editor';
import { WritingArea } from './writing-area';

function SaveState({ editor: { hasChanges, isOnServer } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  if (!hasChanges && !isOnServer) return null;
  return (
    <Text aria-live="polite" variant="note" tone="muted">
      {t(hasChanges ? 'editor.unsaved' : 'editor.saved')}
    </Text>
  );
}

function Tools({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const { saving, hasChanges, isOnServer } = editor;
  return (
    <>
      <Details manuscript={editor.manuscript} onChange={editor.change} />
      <SaveProblems editor={editor} />
      <View style={[layout.spread, styles.actions]}>
        <Button
          label={t('editor.saveDraft')}
          isBusy={saving === 'draft'}
          disabled={saving !== null || (!hasChanges && !isOnServer)}
          onPress={editor.saveDraft}
        />
        <Button
          kind="filled"
          label={t('editor.publish')}
          isBusy={saving === 'publish'}
          disabled={saving !== null}
          onPress={editor.publish}
        />
      </View>
    </>
  );
}

export function EditorPage({ poem }: { poem?: Poem }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor(poem);
  // On a small phone the tools and the keyboard together would leave no room for the poem.
  const isTyping = useIsKeyboardOpen();

  if (editor.publishedId && !editor.hasChanges)
    return <Redirect href={`/poem/${editor.publishedId}`} />;
  return (
    <Screen
      title={t('tabs.write')}
      action={
        isTyping ? (
          <Button label={t('common.done')} onPress={() => Keyboard.dismiss()} />
        ) : (
          <SaveState editor={editor} />
        )
      }
      footer={!isTyping && <Tools editor={editor} />}
    >
      <WritingArea editor={editor} />
      <LeaveGuard isGuarded={editor.hasChanges} />
      {editor.asksForPenName && <PenNameSheet onAnswer={editor.answerPenName} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: space.sm } });
