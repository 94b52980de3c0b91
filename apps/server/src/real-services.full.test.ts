import { expect, onTestFinished, test } from 'vitest';
import { startPostgres, startRedis } from './testing';
import { signUp, start, storageForTest } from './testing/commands';
import { openMailbox } from './testing/mailbox';

const email = 'operator@example.test';

async function publishOn({ url }) {
  const poet = (await signUp(url, email))(url);
  await poet.savePoet({ body: { penName: 'House Poet', country: 'IE' } });
  const body = {
    title: 'Apart',
    body: 'two rooms',
    language: 'en',
    moods: ['home'],
    status: 'published',
  };
  const params = { id: (await poet.createPoem({ body })).body.id };
  return async () => (await poet.getAudio({ params })).body;
}

test('production runs the API and the worker apart, started together', async () => {
  const mailbox = await openMailbox();
  onTestFinished(() => mailbox.close());
  const { env } = await storageForTest({
    NODE_ENV: 'production',
    PUBLIC_URL: 'https://caesura.example.test/',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'caesura@example.test',
    SECRET_KEY: 'k'.repeat(32),
  });
  await expect(start(env)).rejects.toThrow(/npm start -- api/);
  const [api, worker] = await Promise.all([start(env, 'api'), start(env, 'worker')]);
  await expect
    .poll(await publishOn(api))
    .toMatchObject({ url: expect.stringMatching(/^https:\/\/caesura\.example\.test\/media\//) });
  await api.guest.sendCode({ body: { email } });
  expect(api.output()).not.toContain(mailbox.codeFor(email));
  await Promise.all([api.stop(), worker.stop()]);
  expect([api.child.exitCode, worker.child.exitCode]).toEqual([0, 0]);
});

test('without Redis, the jobs run on PostgreSQL', async () => {
  const server = await start((await storageForTest({ REDIS_URL: undefined })).env);
  await expect.poll(await publishOn(server)).toMatchObject({ status: 'ready' });
});

test('signing in, publishing and stopping go on while Redis is away', async () => {
  const redis = await startRedis();
  const server = await start((await storageForTest({ REDIS_URL: redis.url })).env);
  await redis.stop();
  const audio = await publishOn(server);
  expect((await audio()).status).toBe('pending');
  await server.stop();
  expect(server.child.exitCode).toBe(0);
});

test('without its database the server answers 503, and a new one refuses to start', async () => {
  const postgres = await startPostgres();
  const { env } = await storageForTest({ DATABASE_URL: postgres.url });
  const server = await start(env);
  await postgres.stop();
  expect((await server.guest.getHealth()).status).toBe(503);
  expect((await server.guest.listPoems()).error?.code).toBe('unavailable');
  await expect(start(env)).rejects.toThrow(/Cannot connect to DATABASE_URL: connect ECONNREFUSED/);
});
