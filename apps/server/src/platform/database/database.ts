import { Kysely, PostgresDialect, type PostgresPool, type Transaction } from 'kysely';
import type { QueryConfig } from 'pg';
import type { Tables } from './tables';

/** What a real pool and the embedded database have in common. */
export interface Pool extends PostgresPool {
  query(statement: QueryConfig): Promise<{ rows: unknown[] }>;
}

/** The database or a transaction on it. */
export type Queries = Kysely<Tables>;
export type InTransaction = Transaction<Tables>;

export class Database extends Kysely<Tables> {
  constructor(readonly pool: Pool) {
    super({ dialect: new PostgresDialect({ pool }) });
  }
}

export function isConnectionLost(error: unknown): boolean {
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  return (
    /^(?:ECONNREFUSED|ECONNRESET|57P0\d|08\w{3})$/.test(code) ||
    /^(?:Connection terminated|timeout exceeded when trying to connect)/.test(message)
  );
}
