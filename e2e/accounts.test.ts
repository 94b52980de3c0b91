import { password } from '@caesura/server/testing';
import { expect, test } from 'vitest';
import { setUpSite } from './support/site';
import { Visitor } from './support/visitor';

const site = setUpSite();
const newPassword = 'another quiet river';

async function enterCode(visitor: Visitor, email: string) {
  await visitor.press('Send code');
  await visitor.sees(`We sent a code to ${email}.`);
  await visitor.fill('Code', site.server.mailbox.codeFor(email));
}

async function beginWithCode(way: string, email: string) {
  const guest = await site.visit('/sign-in');
  await guest.fill('Email', email);
  await guest.press(way);
  await enterCode(guest, email);
  return guest;
}

async function logInStatus(email: string, password: string) {
  return (await site.server.guest.logIn({ body: { email, password } })).status;
}

test('a code makes an account for a new address, after a look at the terms', async () => {
  const guest = await beginWithCode('Email me a code instead', 'coded@example.test');
  await guest.follow('Read the terms');
  await guest.sees(/You keep the copyright/);
  await guest.press('Back');

  const code = await guest.find('textbox', 'Code').inputValue();
  await guest.fill('Code', code === '000000' ? '111111' : '000000');
  await guest.press('Sign in');
  await guest.sees('That code is wrong or has expired.');
  await guest.fill('Code', code);
  await guest.press('Sign in');
  await guest.sees('3 of 3 left');
});

test('a code that first proves an address offers a new password', async () => {
  const { email } = await site.server.register();
  const guest = await beginWithCode('Email me a code instead', email);
  await guest.press('Sign in');
  await guest.fill('New password', newPassword);
  await guest.press('Save password');
  await guest.sees('3 of 3 left');
  expect([await logInStatus(email, password), await logInStatus(email, newPassword)]).toEqual([
    401, 200,
  ]);
});

test('a forgotten password is reset', async () => {
  const { email } = await site.server.register();
  const guest = await beginWithCode('I forgot my password', email);
  await guest.fill('New password', newPassword);
  await guest.press('Set password');
  await guest.sees('3 of 3 left');
  expect(await logInStatus(email, newPassword)).toBe(200);
});

test('confirming the address from You keeps the password and the sign-in', async () => {
  const account = await site.server.register({ plan: 'reader' });
  const reader = await site.visit('/you', { as: account });
  await reader.sees('Reader Premium');
  await reader.press('Confirm my address');
  await enterCode(reader, account.email);
  await reader.press('Confirm');
  await reader.sees('Confirmed, and never shown to others.');
  await reader.page.reload();
  await reader.sees(account.email);
  expect(await logInStatus(account.email, password)).toBe(200);
});

test('with the server unreachable, sign-in says so and works on the next try', async () => {
  const { email } = await site.server.register();
  const guest = await site.visit('/sign-in');
  await guest.page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await guest.signIn(email, password);
  await guest.sees('Sign-in unavailable, try again');
  await guest.press('Sign in');
  await guest.sees('3 of 3 left');
});

test('a session that cannot be refreshed just now is kept', async () => {
  const { email, tokens } = await site.server.register();
  const reader = await site.visit('/terms');
  await reader.page.route('**/auth/refresh', (route) => route.abort());
  const expired = JSON.stringify({ ...tokens, accessExpiresAt: new Date(0) });
  await reader.page.evaluate(
    (session) => localStorage.setItem('caesura.session', session),
    expired,
  );
  await reader.page.goto('/you');
  await reader.sees('Sign-in unavailable, try again');
  await reader.page.unrouteAll();
  await reader.press('Try again');
  await reader.sees(email);
});

test('two tabs share one refresh and one sign-out', async () => {
  const { email, tokens } = await site.server.register();
  const expired = { ...tokens, accessExpiresAt: new Date(0).toISOString() };
  const first = await site.visit('/you', { as: { tokens: expired } });
  const second = await Visitor.arrive(first.page.context(), '/you');
  await Promise.all([first.sees(email), second.sees(email)]);
  expect(first.count('POST /auth/refresh') + second.count('POST /auth/refresh')).toBe(1);

  await first.press('Sign out');
  await second.sees('You are looking around');
  expect(await second.text(email).count()).toBe(0);
});

test('the account takes the zone of the device', async () => {
  const account = await site.server.register({ timeZone: 'UTC' });
  await site.visit('/', { as: account, timezoneId: 'Pacific/Kiritimati' });
  await expect.poll(async () => (await account.getMe()).body.timeZone).toBe('Pacific/Kiritimati');
});

test('a link cannot send someone elsewhere after signing in', async () => {
  const { email } = await site.server.register();
  const guest = await site.visit('/sign-in?next=//elsewhere.test/poem/');
  await guest.signIn(email, password);
  await guest.sees('3 of 3 left');
  expect(guest.page.url()).toBe(`${site.server.url}/`);
});
