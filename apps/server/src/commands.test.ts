import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { password, startRedis, startTestServer } from './testing';
import { createClient } from './testing/client';
import { admin, start, storageForTest } from './testing/commands';
import { openMailbox } from './testing/mailbox';
import { usesRealServices } from './testing/storage';

const email = 'operator@example.test';

async function signUp(server) {
  const { body } = await server.guest.register({ body: { email, password } });
  return (url = server.url) => createClient(url, () => body.accessToken);
}

test('a plan can be granted while the server runs and while it is stopped', async () => {
  const { env } = await storageForTest();
  const first = await start(env);
  const clientAt = await signUp(first);
  expect(await admin(env, 'grant', 'Operator@example.test', 'reader')).toMatchObject({
    failed: false,
  });
  expect((await clientAt().getMe()).body).toMatchObject({
    readerTier: 'premium',
    poetTier: 'free',
  });
  expect(await admin(env, 'grant', 'nobody@example.test', 'poet')).toEqual({
    failed: true,
    output: 'No account has the address nobody@example.test.\n',
  });
  if (!usesRealServices) {
    const { port } = JSON.parse(await readFile(join(env.DATA_DIR, 'control.json'), 'utf8'));
    const tokenless = await fetch(`http://127.0.0.1:${port}`, {
      method: 'POST',
      body: JSON.stringify(['grant', email, 'poet']),
    });
    expect(await tokenless.text()).toBe('Wrong control token.');
  }
  await first.stop('SIGTERM');
  expect(first.child.exitCode).toBe(0);

  expect(await admin(env, 'grant', email, 'poet', '--days', '7')).toMatchObject({ failed: false });
  const second = await start(env);
  expect((await clientAt(second.url).getMe()).body.poetTier).toBe('premium');
});

test('a mistyped admin command says what is wrong, and how it goes', async () => {
  const { failed, output } = await admin({}, 'grant', email, 'gold');
  expect(failed).toBe(true);
  expect(output).toMatch(/^plan must be one of \[reader, poet\]\n\nUsage:/);
});

test('local mode prints the code, and says when its port is taken', async () => {
  const server = await start((await storageForTest()).env);
  await server.guest.sendCode({ body: { email } });
  await expect.poll(server.output).toContain('code is');
  const [, code] = /Mail to operator@example.test: .*(\d{6})/.exec(server.output());
  expect((await server.guest.verifyCode({ body: { email, code } })).status).toBe(200);

  const { env } = await storageForTest({ PORT: new URL(server.url).port });
  await expect(start(env)).rejects.toThrow(/Cannot listen on port \d+\. Choose another with PORT/);
});

test('a database from a newer release is left alone', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await sql`insert into kysely_migration values ('9999-from-the-future', '2999-01-01')`.execute(
    server.services.db,
  );
  await server.halt();
  await expect(startTestServer({ storage: server.storage })).rejects.toThrow(
    /A newer release may have written it/,
  );
});

describe.runIf(usesRealServices)('on real services', () => {
  async function publishAndHear(poet) {
    await poet.savePoet({ body: { penName: 'House Poet', country: 'IE' } });
    const body = {
      title: 'Apart',
      body: 'two rooms',
      language: 'en',
      moods: ['home'],
      status: 'published',
    };
    const params = { id: (await poet.createPoem({ body })).body.id };
    await expect.poll(async () => (await poet.getPoem({ params })).body.ttsStatus).toBe('ready');
    return (await poet.getAudio({ params })).body;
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
    expect((await publishAndHear((await signUp(api))())).url).toMatch(
      /^https:\/\/caesura\.example\.test\/media\//,
    );
    await api.guest.sendCode({ body: { email } });
    expect(api.output()).not.toContain(mailbox.codeFor(email));
    await Promise.all([api.stop(), worker.stop()]);
    expect([api.child.exitCode, worker.child.exitCode]).toEqual([0, 0]);
  });

  test('without Redis, the jobs run on PostgreSQL', async () => {
    const server = await start((await storageForTest({ REDIS_URL: undefined })).env);
    expect((await publishAndHear((await signUp(server))())).status).toBe('ready');
  });

  test('signing in, publishing and stopping go on while Redis is away', async () => {
    const redis = await startRedis();
    const server = await start((await storageForTest({ REDIS_URL: redis.url })).env);
    await redis.stop();
    const poet = (await signUp(server))();
    await poet.savePoet({ body: { penName: 'House Poet', country: 'IE' } });
    const body = {
      title: 'Away',
      body: 'no queue',
      language: 'en',
      moods: ['home'],
      status: 'published',
    };
    expect((await poet.createPoem({ body })).body.ttsStatus).toBe('pending');
    await server.stop();
    expect(server.child.exitCode).toBe(0);
  });
});
