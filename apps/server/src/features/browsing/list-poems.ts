import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { search } from '../search/search';
import { browse } from './browse';

export function listPoems(services: Needs<'db' | 'throttle'>): Handler<'listPoems'> {
  const browsePoems = browse(services.db);
  const searchPoems = search(services);
  return (request) => (request.query.q?.trim() ? searchPoems(request) : browsePoems(request));
}
