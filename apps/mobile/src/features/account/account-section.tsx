import type { Me } from '@caesura/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/icon';
import { Row, Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { AccountForm } from './account-form';
import { CodeForm } from './code-form';
import { NewPasswordForm } from './new-password-form';
import { confirmAddress } from './sign-in';

export function AccountSection({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const [task, setTask] = useState<'confirm' | 'setPassword' | null>(null);
  const close = (): void => setTask(null);
  const onward = <Icon name="forward" size={16} tone="muted" />;
  return (
    <Section title={t('you.account')}>
      <Text variant="cardTitle">{me.email}</Text>
      <Text variant="note" tone="muted">
        {t(me.emailProven ? 'you.confirmed' : 'you.unconfirmed')}
      </Text>
      {!me.emailProven && (
        <Row label={t('you.confirm')} end={onward} onPress={() => setTask('confirm')} />
      )}
      {!me.hasPassword && (
        <Row label={t('you.setPassword')} end={onward} onPress={() => setTask('setPassword')} />
      )}
      {me.poet && <Row label={t('you.poetPage')} end={onward} href={`/poet/${me.poet.id}`} />}
      {task && (
        <Sheet title={t(`you.${task}`)} onClose={close}>
          <AccountForm email={me.email}>
            {task === 'confirm' ? (
              <CodeForm
                action={t('you.confirmAction')}
                isAddressKnown
                onCode={({ email, code }) => confirmAddress({ email, code }).then(close)}
              />
            ) : (
              <NewPasswordForm onDone={close} />
            )}
          </AccountForm>
        </Sheet>
      )}
    </Section>
  );
}
