import { act, screen, waitFor } from '@testing-library/react-native';
import { currentTokens } from '@/api/session';
import { openApp, sees, tap, type } from '@/testing/app';
import { dropConnection, refuse } from '@/testing/network';
import { phone } from '@/testing/phone';
import { startStandIn, tokensOf } from '@/testing/stand-in';

let server: ReturnType<typeof startStandIn>;
beforeEach(() => {
  server = startStandIn();
});

async function submitPassword(action = 'Sign in') {
  await type('Email', ' reader@example.test ');
  await type('Password', 'a long quiet river');
  await tap('button', action);
}

test('a newcomer is welcomed, registers in the zone of the device, and reaches Home', async () => {
  await openApp('/', null);
  await tap('link', 'Create an account');
  await type('Email', 'reader');
  await type('Password', 'short');
  await tap('button', 'Create account');
  await sees(/Enter an address such as/);
  await sees('Use at least 8 characters.');

  await submitPassword('Create account');
  await sees('3 of 3 left');
  expect(server.sent('register').map(({ input }) => input.body)).toEqual([
    { email: 'reader@example.test', password: 'a long quiet river', timeZone: 'Europe/Berlin' },
  ]);
});

test.each([
  ['Sign-in unavailable, try again', dropConnection],
  ['That email and password do not match.', () => refuse('wrong_credentials')],
  ['Too many tries. Wait 4 minutes.', () => refuse('rate_limited', { retryAfter: 200 })],
])('a failed sign-in says "%s" and keeps what was typed', async (message, logIn) => {
  server.handlers.logIn = logIn;
  await openApp('/sign-in', null);
  await submitPassword();
  await sees(message);
  expect(screen.getByLabelText('Password')).toHaveProp('value', 'a long quiet river');
});

test('a zone that the server does not know does not keep anyone out', async () => {
  server.handlers.logIn = ({ body }) =>
    body.timeZone ? refuse('invalid_request', { field: 'timeZone' }) : tokensOf('reader');
  await openApp('/sign-in', null);
  await submitPassword();
  await sees('3 of 3 left');
});

test('the account follows the device into a new zone', async () => {
  phone.timeZone = 'Pacific/Kiritimati';
  await openApp('/');
  await waitFor(() =>
    expect(server.sent('updateMe')).toMatchObject([
      { input: { body: { timeZone: 'Pacific/Kiritimati' } } },
    ]),
  );
});

test('with the server away, the session is kept', async () => {
  server.handlers.getMe = dropConnection;
  await openApp('/you');
  await sees('Sign-in unavailable, try again');
  expect(currentTokens()).not.toBeNull();
});

test('confirming the address sends a fresh token and keeps the new session', async () => {
  server.handlers.verifyCode = () => tokensOf('reader', 3);
  await openApp('/you');
  await tap('button', 'Confirm my address');
  await tap('button', 'Send code');
  await type('Code', '123 456');
  await tap('button', 'Confirm');
  await waitFor(() => expect(screen.queryByLabelText('Code')).toBeNull());
  expect(server.sent('verifyCode')).toMatchObject([
    { bearer: 'reader/access-2', input: { body: { code: '123456' } } },
  ]);
  expect(currentTokens()?.accessToken).toBe('reader/access-3');
});

test('the badge fills again when the reads return', async () => {
  const getMe = server.handlers.getMe!;
  server.handlers.getMe = async (input, bearer) => ({
    ...(await getMe(input, bearer)),
    readsRemaining: 0,
  });
  await openApp('/');
  await sees('0 of 3 left');
  server.handlers.getMe = getMe;
  await act(() => jest.advanceTimersByTimeAsync(91 * 60_000));
  await sees('3 of 3 left');
});
