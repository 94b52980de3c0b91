import { vault } from '@/device/vault';
import { dropConnection, refuse } from '@/testing/network';
import { phone } from '@/testing/phone';
import { startStandIn, tokensOf } from '@/testing/stand-in';
import { keyOf, queryClient } from './cache';
import { call } from './client';
import { currentTokens, restoreSession, setSession, signOut } from './session';
import { requestTimeout } from './transport';

const past = '2020-01-01T00:00:00.000Z';
const expired = () => tokensOf('reader', 1, { accessExpiresAt: past });
const getMe = () => call('getMe', {});

let server: ReturnType<typeof startStandIn>;
beforeEach(() => {
  jest.useFakeTimers();
  server = startStandIn();
});

test('the session is kept in secure storage and comes back from it', async () => {
  const tokens = tokensOf('reader');
  await vault.write(JSON.stringify(tokens));
  await restoreSession();
  expect(currentTokens()).toEqual(tokens);
  expect([...phone.keychain.keys()]).toEqual(['caesura.session']);
});

test.each([
  ['damaged', '{"accessT'],
  ['not a session', '7'],
  ['past its end', JSON.stringify(tokensOf('reader', 1, { refreshExpiresAt: past }))],
])('a stored session that is %s leaves a guest', async (_, stored) => {
  await vault.write(stored);
  await restoreSession();
  expect(currentTokens()).toBeNull();
});

test('calls with an expired token share one refresh, made beforehand', async () => {
  await setSession(expired());
  await Promise.all([getMe(), getMe(), getMe()]);
  expect(server.sent('refresh')).toHaveLength(1);
  expect(server.sent('getMe').map(({ bearer }) => bearer)).toEqual(
    Array(3).fill('reader/access-2'),
  );
  expect(await vault.read()).toContain('reader/refresh-2');
});

test('refused calls share one refresh and are repeated', async () => {
  await setSession(tokensOf('reader'));
  const answer = server.handlers.getMe!;
  server.handlers.getMe = (input, bearer) =>
    bearer === 'reader/access-1' ? refuse('unauthenticated') : answer(input, bearer);
  expect(await Promise.all([getMe(), getMe()])).toMatchObject([{ id: 'reader' }, { id: 'reader' }]);
  expect(server.sent('refresh')).toHaveLength(1);
});

test('a wrong code is a 401 that refreshes nothing', async () => {
  await setSession(tokensOf('reader'));
  server.handlers.verifyCode = () => refuse('wrong_code');
  await expect(
    call('verifyCode', { body: { email: 'reader@example.test', code: '000000' } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
  expect(server.log).toHaveLength(1);
});

test.each([
  ['unreachable', dropConnection],
  ['unavailable', () => refuse('unavailable')],
  ['internal_error', () => refuse('internal_error')],
  ['rate_limited', () => refuse('rate_limited')],
])('a refresh that fails with %s keeps the session', async (code, refresh) => {
  await setSession(expired());
  server.handlers.refresh = refresh;
  await expect(getMe()).rejects.toMatchObject({ code });
  expect(currentTokens()?.refreshToken).toBe('reader/refresh-1');
});

test('a server that never answers is given up on, and the session stays', async () => {
  await setSession(expired());
  server.handlers.refresh = () => new Promise(() => undefined);
  const outcome = getMe().catch((error) => error);
  await jest.advanceTimersByTimeAsync(requestTimeout);
  expect(await outcome).toMatchObject({ code: 'unreachable' });
  expect(currentTokens()).not.toBeNull();
});

test('session_ended ends it', async () => {
  await setSession(expired());
  server.handlers.refresh = () => refuse('session_ended');
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect([currentTokens(), await vault.read()]).toEqual([null, null]);
});

test('a refresh token past its end ends it without a request', async () => {
  await setSession({ ...expired(), refreshExpiresAt: past });
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect([currentTokens(), server.log]).toEqual([null, []]);
});

test('tokens that another tab stored are used instead of a refresh', async () => {
  await setSession(expired());
  await vault.write(JSON.stringify(tokensOf('reader', 5)));
  await getMe();
  expect(server.log).toMatchObject([{ name: 'getMe', bearer: 'reader/access-5' }]);
});

test('older tokens, left by a write that failed, are not gone back to', async () => {
  await setSession(tokensOf('reader', 4, { accessExpiresAt: '2021-01-01T00:00:00.000Z' }));
  await vault.write(JSON.stringify(expired()));
  await getMe();
  expect(server.sent('refresh')).toMatchObject([
    { input: { body: { refreshToken: 'reader/refresh-4' } } },
  ]);
});

test('a refresh that lands after signing out does not sign back in', async () => {
  await setSession(expired());
  server.handlers.refresh = async () => {
    await signOut();
    return tokensOf('reader', 2);
  };
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect([currentTokens(), await vault.read()]).toEqual([null, null]);
});

test('signing out needs no server, and empties the cache', async () => {
  await setSession(tokensOf('reader'));
  queryClient.setQueryData(keyOf('getMe'), await getMe());
  server.handlers.logOut = dropConnection;
  await signOut();
  expect([currentTokens(), await vault.read()]).toEqual([null, null]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
