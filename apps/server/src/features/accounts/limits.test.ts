import { expect, test } from 'vitest';
import { password } from '../../testing';
import { serve } from '../../testing/serve';

const server = await serve({ classics: null, pictures: false, env: { RATE_LIMITS: 'on' } });

async function statusesOf(times, call) {
  const statuses = [];
  while (statuses.length < times) statuses.push((await call()).status);
  return statuses;
}

test('guessing at a password stops after ten tries, and says how long to wait', async () => {
  const [target, bystander] = [await server.register(), await server.register()];
  const guess = () => server.guest.logIn({ body: { email: target.email, password: 'a guess' } });
  expect(await statusesOf(11, guess)).toEqual([...Array(10).fill(401), 429]);

  const right = await server.guest.logIn({ body: { email: target.email, password } });
  expect(right.error?.code).toBe('rate_limited');
  expect(right.headers.get('retry-after')).toBe(String(right.error?.retryAfter));
  expect((await server.guest.logIn({ body: { email: bystander.email, password } })).status).toBe(
    200,
  );
});

test('a forwarding header does not escape the limit unless a proxy is trusted', async () => {
  let sender = 0;
  const guess = () =>
    fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `127.0.0.${++sender}` },
      body: JSON.stringify({ email: 'proxy@example.test', password }),
    });
  expect((await statusesOf(11, guess)).at(-1)).toBe(429);
});

test('signing in often with the right password is not guessing', async () => {
  const { email } = await server.register();
  expect(await statusesOf(12, () => server.guest.logIn({ body: { email, password } }))).toEqual(
    Array(12).fill(200),
  );
});

test('an address gets five codes an hour', async () => {
  const send = () => server.guest.sendCode({ body: { email: 'flood@example.test' } });
  expect(await statusesOf(6, send)).toEqual([204, 204, 204, 204, 204, 429]);
});
