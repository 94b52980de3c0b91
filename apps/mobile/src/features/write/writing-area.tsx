import { lengthOf, textRules } from '@caesura/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { BareInput } from '@/ui/input';
import { alignmentOf, languageProps } from '@/ui/language-props';
import { Problem, Text } from '@/ui/text';
import { layout, serif, space, typography } from '@/ui/theme';
import { leading, verseSize } from '@/ui/verse/metrics';
import type { Editor } from './use-editor';

/** The count appears only as the limit comes near. */
const countFrom = 0.9 * textRules.body.max;

/** Neither input has a `maxLength`, which would cut pasted text without a word. */
export function WritingArea({
  editor: { manuscript, change, problems, saving },
}: {
  editor: Editor;
}): ReactNode {
  const { t } = useTranslation();
  const bodyInput = useRef<TextInput>(null);
  const { title, body, language } = manuscript;
  const length = lengthOf(body);
  const shared = {
    ...languageProps(language),
    autoComplete: 'off',
    readOnly: saving === 'publish',
  } as const;
  return (
    <View style={[layout.column, layout.fill]}>
      <BareInput
        {...shared}
        label={t('editor.title')}
        placeholder={t('editor.title')}
        value={title}
        enterKeyHint="next"
        maxFontSizeMultiplier={1.6}
        style={[styles.title, alignmentOf(language)]}
        onChangeText={(text) => change({ title: text })}
        onSubmitEditing={() => bodyInput.current?.focus()}
      />
      <Problem>{problems.title}</Problem>
      <BareInput
        {...shared}
        ref={bodyInput}
        multiline
        label={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder')}
        value={body}
        style={[styles.body, alignmentOf(language)]}
        onChangeText={(text) => change({ body: text })}
      />
      <Problem>{problems.body}</Problem>
      {length >= countFrom && !problems.body && (
        <Text variant="note" tone="muted">
          {t('editor.length', { length, max: textRules.body.max })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    fontFamily: serif.medium,
    fontSize: typography.title.fontSize,
    paddingVertical: space.xs,
    paddingHorizontal: 0,
  },
  body: {
    flex: 1,
    fontFamily: serif.regular,
    fontSize: verseSize,
    lineHeight: verseSize * leading,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
  },
});
