import pg from 'pg';
import { second } from '../clock';
import { messageOf, OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { Database } from './database';
import { migrate } from './migrate';
import type { OpenDatabase, Surroundings } from './opened';

// A date has no zone; pg would give it this machine's.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

async function connect(
  connectionString: string,
  { lifetime, log }: Surroundings,
): Promise<OpenDatabase> {
  function openPool(options?: string): pg.Pool {
    const pool = new pg.Pool({ connectionString, options, connectionTimeoutMillis: 5 * second });
    const report = (err: Error): void => log.warn({ err }, 'A database connection broke');
    // Without the second listener, losing a connection in mid-transaction ends the process.
    pool.on('error', report).on('connect', (client) => client.on('error', report));
    lifetime.onClose(() => pool.end());
    return pool;
  }
  const pool = openPool();
  await pool.query('select').catch((error: unknown) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${messageOf(error)}`);
  });
  return { db: new Database(pool), queuePool: () => openPool('-c search_path=bullmq') };
}

/** PostgreSQL at DATABASE_URL, else the embedded one in DATA_DIR; migrated either way. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  surroundings: Surroundings,
): Promise<OpenDatabase> {
  const opened = DATABASE_URL
    ? await connect(DATABASE_URL, surroundings)
    : await (await import('./embedded/open-embedded')).openEmbedded(DATA_DIR, surroundings);
  await migrate(opened.db);
  return opened;
}
