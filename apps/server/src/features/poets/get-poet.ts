import { notFound } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { findPoet } from './poets';

export function getPoet({ db }: Needs<'db'>): Handler<'getPoet'> {
  return async ({ params }) => {
    const poet = await findPoet(db, 'id', params.id);
    if (!poet) throw notFound('poet');
    return poet;
  };
}
