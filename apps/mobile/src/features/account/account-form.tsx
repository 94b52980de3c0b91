import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { noCredentials } from './code-form';

/** Holds what the account forms inside it collect. */
export function AccountForm({
  email = '',
  children,
}: {
  email?: string;
  children: ReactNode;
}): ReactNode {
  const form = useForm({ defaultValues: { ...noCredentials, email } });
  return <FormProvider {...form}>{children}</FormProvider>;
}
