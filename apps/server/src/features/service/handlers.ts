import { openApiDocument } from '@caesura/contract/schemas';
import { sql } from 'kysely';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';

export function getHealth({ db }: Needs<'db'>): Handler<'getHealth'> {
  return async () => {
    await sql`select`.execute(db);
    return { status: 'ok' };
  };
}

export function getOpenApi(): Handler<'getOpenApi'> {
  let document: Record<string, unknown> | undefined;
  return () => Promise.resolve((document ??= openApiDocument()));
}
