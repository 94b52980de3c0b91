import { randomUUID } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { day, minute, second } from '../../platform/clock';
import { password } from '../../testing';
import { createClient } from '../../testing/client';
import { serve } from '../../testing/serve';

const server = await serve({ classics: null, pictures: false });
const { guest } = server;
const holding = (token) => createClient(server.url, () => token);
const refresh = (refreshToken) => guest.refresh({ body: { refreshToken } });

async function codeFor(email) {
  expect((await guest.sendCode({ body: { email } })).status).toBe(204);
  return server.mailbox.codeFor(email);
}

describe('with a password', () => {
  test('an address is one account however it is typed', async () => {
    const account = await server.register({ email: ' Mixed@Example.TEST ' });
    const again = await guest.register({ body: { email: 'mixed@example.test', password } });
    expect(again.error?.code).toBe('email_taken');
    const { body } = await guest.logIn({ body: { email: 'MIXED@example.test', password } });
    expect((await holding(body.accessToken).getMe()).body).toMatchObject({
      id: account.id,
      email: 'mixed@example.test',
      emailProven: false,
      readerTier: 'free',
      poetTier: 'free',
      premiumUntil: null,
    });
  });

  test('racing registrations make one account', async () => {
    const body = { email: 'race@example.test', password };
    const replies = await Promise.all([1, 2, 3, 4].map(() => guest.register({ body })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('an unknown address and a wrong password answer alike', async () => {
    const { email } = await server.register();
    const wrong = await guest.logIn({ body: { email, password: 'short' } });
    const unknown = await guest.logIn({ body: { email: 'nobody@example.test', password } });
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.text]).toEqual([wrong.status, wrong.text]);
  });

  test('an accented password works from any keyboard', async () => {
    const email = 'accent@example.test';
    await guest.register({ body: { email, password: 'crème brûlée'.normalize('NFC') } });
    expect(
      (await guest.logIn({ body: { email, password: 'crème brûlée'.normalize('NFD') } })).status,
    ).toBe(200);
  });
});

describe('access tokens', () => {
  test('last 15 minutes, and name the stored subject', async () => {
    const { id, tokens } = await server.register();
    const user = await server.services.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    expect(decodeJwt(tokens.accessToken).sub).toBe(user.auth_subject);
    server.clock.advance(14 * minute);
    expect((await holding(tokens.accessToken).getMe()).status).toBe(200);
    server.clock.advance(minute);
    expect((await holding(tokens.accessToken).getMe()).error?.code).toBe('unauthenticated');
  });

  test('are refused when unsigned or signed with another key', async () => {
    const claims = decodeJwt((await server.register()).tokens.accessToken);
    const forged = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(server.services.keys.media);
    for (const token of [forged, new UnsecuredJWT(claims).encode(), 'nonsense']) {
      expect((await holding(token).getMe()).status).toBe(401);
    }
  });
});

describe('refresh tokens', () => {
  test('rotate, and racing refreshes converge', async () => {
    const { tokens } = await server.register();
    const raced = await Promise.all(Array.from({ length: 8 }, () => refresh(tokens.refreshToken)));
    const successors = new Set(raced.map(({ body }) => body.refreshToken));
    expect(raced.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(successors.size).toBe(1);
    expect(successors).not.toContain(tokens.refreshToken);

    const third = await refresh(raced[0].body.refreshToken);
    expect((await refresh(tokens.refreshToken)).body.refreshToken).toBe(third.body.refreshToken);
  });

  test('end their sign-in, and no other, when reused later', async () => {
    const { tokens, email } = await server.register();
    const elsewhere = await guest.logIn({ body: { email, password } });
    const next = await refresh(tokens.refreshToken);
    server.clock.advance(31 * second);
    expect((await refresh(tokens.refreshToken)).error?.code).toBe('session_ended');
    expect((await refresh(next.body.refreshToken)).status).toBe(401);
    expect((await holding(next.body.accessToken).getMe()).status).toBe(401);
    expect((await refresh(elsewhere.body.refreshToken)).status).toBe(200);
  });

  test('run out after 60 unused days', async () => {
    const { tokens } = await server.register();
    server.clock.advance(59 * day);
    const next = await refresh(tokens.refreshToken);
    expect(next.status).toBe(200);
    server.clock.advance(60 * day);
    expect((await refresh(next.body.refreshToken)).status).toBe(401);
  });

  test('signing out ends both tokens at once', async () => {
    const account = await server.register();
    await account.getMe();
    await guest.logOut({ body: { refreshToken: account.tokens.refreshToken } });
    expect((await account.getMe()).status).toBe(401);
    expect((await refresh(account.tokens.refreshToken)).status).toBe(401);
  });
});

describe('one-time codes', () => {
  const verify = (email, code, client = guest) => client.verifyCode({ body: { email, code } });

  test('make an account for a new address, and work once', async () => {
    const email = `${randomUUID()}@example.test`;
    const code = await codeFor(email);
    const replies = await Promise.all([
      verify(email, code),
      verify(email, ` ${code.slice(0, 3)} ${code.slice(3)}`),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
    const { body } = replies.find(({ status }) => status === 200);
    expect(body.offerNewPassword).toBe(false);
    expect((await holding(body.accessToken).getMe()).body).toMatchObject({
      emailProven: true,
      hasPassword: false,
    });
  });

  test('expire, and belong to their address', async () => {
    const code = await codeFor('slow@example.test');
    expect((await verify('other@example.test', code)).error?.code).toBe('wrong_code');
    server.clock.advance(10 * minute);
    expect((await verify('slow@example.test', code)).error?.code).toBe('wrong_code');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answer %i', async (tries, status) => {
    const code = await codeFor('guess@example.test');
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: tries }, () => verify('guess@example.test', wrong)));
    expect((await verify('guess@example.test', code)).status).toBe(status);
  });

  test('lock out whoever registered the address, when first proven from elsewhere', async () => {
    const stranger = await server.register();
    const { email } = stranger;
    const { body } = await verify(email, await codeFor(email));
    expect(body).toMatchObject({ accountId: stranger.id, offerNewPassword: true });
    expect((await stranger.getMe()).status).toBe(401);
    expect((await guest.logIn({ body: { email, password } })).status).toBe(401);

    const owner = holding(body.accessToken);
    expect((await owner.setPassword({ body: { password: 'my very own' } })).status).toBe(204);
    expect((await owner.setPassword({ body: { password: 'not this way' } })).status).toBe(409);
    expect((await guest.logIn({ body: { email, password: 'my very own' } })).status).toBe(200);
  });

  test('keep the password when proven from the account itself, and ever after', async () => {
    const account = await server.register();
    const { email } = account;
    const proven = await verify(email, await codeFor(email), account);
    const later = await verify(email, await codeFor(email));
    expect([proven.body.offerNewPassword, later.body.offerNewPassword]).toEqual([false, false]);
    expect((await holding(proven.body.accessToken).getMe()).body.emailProven).toBe(true);
    expect((await guest.logIn({ body: { email, password } })).status).toBe(200);
  });

  test('reset a password and end every earlier sign-in', async () => {
    const account = await server.register();
    const { email } = account;
    const reset = await guest.resetPassword({
      body: { email, code: await codeFor(email), password: 'a newer river' },
    });
    expect((await holding(reset.body.accessToken).getMe()).body.id).toBe(account.id);
    expect((await account.getMe()).status).toBe(401);
    expect((await guest.logIn({ body: { email, password } })).status).toBe(401);
    expect((await guest.logIn({ body: { email, password: 'a newer river' } })).status).toBe(200);
  });

  test('tell only the holder of an address that it has no account to reset', async () => {
    const email = 'never@example.test';
    expect(
      (await guest.resetPassword({ body: { email, code: '123456', password } })).error?.code,
    ).toBe('wrong_code');
    const code = await codeFor(email);
    expect((await guest.resetPassword({ body: { email, code, password } })).error?.code).toBe(
      'no_account',
    );
  });

  test('a refused mail is reported', async () => {
    expect((await guest.sendCode({ body: { email: 'gone@bounce.test' } })).error?.code).toBe(
      'mail_unavailable',
    );
  });
});

test('neither the logs nor the tables hold a secret', async () => {
  const { email, tokens } = await server.register();
  const code = await codeFor(email);
  const tables = await Promise.all(
    ['users', 'sessions', 'refresh_tokens', 'one_time_codes'].map((table) =>
      server.services.db.selectFrom(table).selectAll().execute(),
    ),
  );
  const logs = server.logLines.join('');
  expect(logs).toContain('"route":"/auth/register"');
  expect(logs).not.toMatch(/@(example|bounce)\.test/);
  for (const secret of [password, tokens.accessToken, tokens.refreshToken, `"${code}"`]) {
    expect(logs + JSON.stringify(tables)).not.toContain(secret);
  }
});
