import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL, TEST_REDIS_URL } = process.env;

/** True under `npm run test:full`. */
export const usesRealServices = TEST_DATABASE_URL !== undefined;

export interface Storage {
  folder: string;
  /** The settings that point a server at this storage. */
  env: Record<string, string | undefined>;
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, with real services, a database and Redis prefix of its own. */
export async function createStorage(): Promise<Storage> {
  const folder = await mkdtemp(join(tmpdir(), 'caesura-'));
  const name = `caesura_${randomUUID().replaceAll('-', '')}`;
  if (usesRealServices) await administer(`create database ${name}`);
  return {
    folder,
    env: {
      OFFLINE: '1',
      PORT: '0',
      DATA_DIR: join(folder, 'data'),
      DATABASE_URL: TEST_DATABASE_URL && new URL(name, TEST_DATABASE_URL).href,
      REDIS_URL: TEST_REDIS_URL,
      REDIS_PREFIX: name,
    },
    async remove() {
      if (usesRealServices) await administer(`drop database ${name} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
