import { open, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { password } from '../../../testing';
import { start, storageForTest } from '../../../testing/commands';

const account = { email: 'kept@example.test', password };

/** A data folder that holds one account, from a server that has stopped. */
async function usedFolder(signal = 'SIGTERM') {
  const { env } = await storageForTest({ DATABASE_URL: undefined });
  const server = await start(env);
  await server.guest.register({ body: account });
  await server.stop(signal);
  return { env, inData: (...parts) => join(env.DATA_DIR, ...parts) };
}

async function scribbleOnAccount(database) {
  for (const name of await readdir(join(database, 'base'), { recursive: true })) {
    const path = join(database, 'base', name);
    const place = /\/\d+$/.test(name) ? (await readFile(path)).indexOf('$argon2') : -1;
    if (place < 0) continue;
    const file = await open(path, 'r+');
    await file.write('scribble', place);
    await file.close();
  }
}

describe('the embedded database', () => {
  test('refuses a second process, and loses nothing to kill -9', async () => {
    const { env } = await usedFolder('SIGKILL');
    const server = await start(env);
    await expect(start(env)).rejects.toThrow(/Another Caesura process is using/);
    expect(server.output()).not.toContain('damaged');
    expect((await server.guest.logIn({ body: account })).status).toBe(200);
  });

  test.each([
    ['an emptied control file', (database) => truncate(join(database, 'global/pg_control'))],
    ['a damaged page', scribbleOnAccount],
    ['a lost version file', (database) => rm(join(database, 'PG_VERSION'))],
  ])(
    'after %s keeps the folder, restores the last snapshot and says from when',
    async (_, damage) => {
      const { env, inData } = await usedFolder();
      await damage(inData('database'));
      const server = await start(env);
      expect(server.output()).toMatch(/Restored the snapshot from \d{4}-\d\d-\d\dT/);
      const kept = /The damaged folder is kept at (.*)\./.exec(server.output())[1];
      expect(await readdir(kept)).toContain('base');
      expect((await server.guest.logIn({ body: account })).status).toBe(200);
      await server.stop();
      expect(server.child.exitCode).toBe(0);
      expect(await readdir(inData('snapshots'))).toHaveLength(3);
    },
  );

  test('passes over a damaged snapshot, and with none left changes nothing', async () => {
    const { env, inData } = await usedFolder();
    const [older, newer] = (await readdir(inData('snapshots'))).sort();
    const sound = await readFile(inData('snapshots', newer));
    await Promise.all([older, newer].map((name) => truncate(inData('snapshots', name), 1000)));
    await truncate(inData('database/global/pg_control'));
    await expect(start(env)).rejects.toThrow(/no usable snapshot\. Nothing was changed/);
    expect(await readdir(inData('database'))).toContain('base');

    await writeFile(inData('snapshots', older), sound);
    const server = await start(env);
    expect((await server.guest.logIn({ body: account })).status).toBe(200);
  });
});
