import { Migrator, type Migration } from 'kysely';
import { messageOf, OperatorError } from '../operator-error';
import type { Database } from './database';
import * as firstSchema from './migrations/0001-first-schema';

/** Applied in order of name. A released migration is never edited. */
const migrations: Record<string, Migration> = { '0001-first-schema': firstSchema };

/** Runs under a lock and in one transaction, so processes may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new OperatorError(
      `The database was left as it was, because it cannot be migrated. A newer release may have written it. (${messageOf(error)})`,
    );
  }
}
