import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import { digest } from '../keys';
import type { Database } from './database';

export type Placeholders<Params> = { [Name in keyof Params]-?: RawBuilder<Params[Name]> };
export type PreparedQuery<Params, Row> = (params: Params) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_, name) => sql.val(new Placeholder(name)) });

/**
 * For the busiest queries: built once here and planned once per connection. It runs on the pool,
 * so never call it inside a transaction.
 */
export function prepare<Params, Row>(
  db: Database,
  build: (params: Placeholders<Params>) => { compile(db: Database): CompiledQuery<Row> },
): PreparedQuery<Params, Row> {
  const { sql: text, parameters } = build(placeholders as Placeholders<Params>).compile(db);
  const name = digest(text).slice(0, 32);
  return async (params) => {
    const values = parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.pool.query({ name, text, values })).rows as Row[];
  };
}
