import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { browse } from './browse';
import { search } from './search';

export function listPoems(services: Needs<'db' | 'throttle'>): Handler<'listPoems'> {
  const browsePoems = browse(services.db);
  const searchPoems = search(services);
  return (request) => (request.query.q?.trim() ? searchPoems(request) : browsePoems(request));
}
