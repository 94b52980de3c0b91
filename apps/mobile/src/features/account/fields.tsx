import { textRules } from '@caesura/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { space } from '@/ui/theme';

export const withoutSpaces = (text: string): string => text.replace(/\s/g, '');

interface Props {
  onSubmitEditing?: () => void;
}

export function EmailField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      name="email"
      rule={textRules.email}
      tidy={(text) => text.trim()}
      label={t('fields.email')}
      formatHint={t('fields.emailFormat')}
      inputMode="email"
      autoComplete="email"
      enterKeyHint="next"
      {...props}
    />
  );
}

export function CodeField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      name="code"
      rule={textRules.code}
      tidy={withoutSpaces}
      label={t('fields.code')}
      formatHint={t('fields.codeFormat', { count: textRules.code.min })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

export function PasswordField({
  label,
  isNew,
  ...props
}: Props & { label: string; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      name="password"
      // At sign-in, a password that is too short is simply a wrong one.
      rule={isNew ? textRules.password : { ...textRules.password, min: 1 }}
      label={label}
      hint={isNew ? t('fields.passwordHint', { count: textRules.password.min }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      enterKeyHint="go"
      after={
        <IconButton
          icon={isShown ? 'eyeShut' : 'eye'}
          label={t(isShown ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsShown(!isShown)}
          style={styles.eye}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ eye: { marginRight: -space.sm } });
