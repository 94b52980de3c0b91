import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './testing';
import { admin, signUp, start, storageForTest } from './testing/commands';
import { usesRealServices } from './testing/storage';

const email = 'operator@example.test';

test('a plan can be granted while the server runs and while it is stopped', async () => {
  const { env } = await storageForTest();
  const first = await start(env);
  const clientAt = await signUp(first.url, email);
  expect(await admin(env, 'grant', 'Operator@example.test', 'reader')).toMatchObject({
    failed: false,
  });
  expect((await clientAt(first.url).getMe()).body).toMatchObject({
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
