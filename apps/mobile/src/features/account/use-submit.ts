import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, isOutage, type FailureCode } from '@/api/api-error';
import { describeFailure } from '@/i18n/problems';

const fieldAtFault: Partial<Record<FailureCode, string>> = {
  email_taken: 'email',
  wrong_code: 'code',
};

interface Submit {
  submit: () => void;
  isBusy: boolean;
  /** A failure that is no one field's. */
  problem: string | undefined;
}

/** Checks an account form, sends it, and puts a refusal beside the field that caused it. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
): Submit {
  const { t } = useTranslation();
  const { isSubmitting, errors } = form.formState;

  const checkAndSend = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof ApiError ? fieldAtFault[error.code] : undefined;
      const message = isOutage(error) ? t('signIn.unavailable') : describeFailure(error as Error);
      form.setError((field as Path<Values> | undefined) ?? 'root', { message });
    }
  });

  const submit = (): void => {
    if (!isSubmitting) void checkAndSend();
  };
  return { submit, isBusy: isSubmitting, problem: errors.root?.message };
}
