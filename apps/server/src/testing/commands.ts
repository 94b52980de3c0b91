import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { projectRoot } from '../project-root';
import { createClient, type Client } from './client';
import { launch, type Launched } from './launch';
import { createStorage, type Storage } from './storage';
import { password } from './test-server';

type Env = Record<string, string | undefined>;

const built = (entry: string): string => join(projectRoot, 'apps/server/dist', `${entry}.js`);

/** Storage for one test, with an empty catalogue whatever lies beside the checkout. */
export async function storageForTest(more: Env = {}): Promise<Storage> {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  await writeFile(join(storage.folder, 'index.json'), '[]');
  Object.assign(
    storage.env,
    { PICTURE_PACK: storage.folder, CATALOGUE_BUNDLE: join(storage.folder, 'index.json') },
    more,
  );
  return storage;
}

/** What `npm start` runs, as a process of its own. */
export async function start(
  env: Env,
  ...args: string[]
): Promise<Launched & { url: string; guest: Client }> {
  const server = await launch(process.execPath, [built('main'), ...args], /is ready.*\n/, { env });
  onTestFinished(() => server.stop('SIGKILL'));
  const url = /http:\/\/[\d.:]+/.exec(server.output())?.[0] ?? '';
  return { ...server, url, guest: createClient(url) };
}

/** What `npm run admin` runs. */
export function admin(env: Env, ...args: string[]): Promise<{ failed: boolean; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [built('admin'), ...args], { env }, (error, stdout, stderr) =>
      resolve({ failed: error !== null, output: stdout + stderr }),
    );
  });
}

/** Registers, and returns a way to act as that account at any address the server later has. */
export async function signUp(url: string, email: string): Promise<(url: string) => Client> {
  const { body } = await createClient(url).register({ body: { email, password } });
  return (laterUrl) => createClient(laterUrl, () => body.accessToken);
}
