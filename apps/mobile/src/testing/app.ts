import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { vault } from '@/device/vault';
import { tokensOf } from './stand-in';

// On Jest's fake clock, so waiting costs nothing.
configure({ asyncUtilTimeout: 5000 });

/** Starts the whole app at an address, signed in unless `account` is null. */
export async function openApp(initialUrl: string, account: string | null = 'reader') {
  if (account) await vault.write(JSON.stringify(tokensOf(account)));
  return renderRouter('./app', { initialUrl });
}

export async function tap(role: string, name: string | RegExp) {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function sees(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
