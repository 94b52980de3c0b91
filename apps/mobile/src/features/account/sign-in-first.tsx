import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Sends a guest to sign in, and from there to `next`. */
export function SignInFirst({ next }: { next: string }): ReactNode {
  return <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
}
