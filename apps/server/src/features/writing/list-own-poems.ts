import { parseVerse } from '@caesura/domain';
import { sql } from 'kysely';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { readCursor, rowsPerPage, toPage } from '../../platform/http/paging';
import { thumbnailUrl } from '../pictures/addresses';
import { isListed } from '../poems/visibility';

const place = /^(\d{1,13}):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function listOwnPoems({ db }: Needs<'db'>): Handler<'listOwnPoems'> {
  return async ({ query, caller, origin }) => {
    let poems = db
      .selectFrom('poems')
      .select(['id', 'title', 'language', 'status', 'updated_at', 'picture_id'])
      .select(sql<string>`left(ltrim(body, E' \\t\\n'), 200)`.as('opening'))
      .where('author_id', '=', caller.id)
      .where(sql`(${isListed})`, '=', query.status === 'published')
      .orderBy('updated_at', 'desc')
      .orderBy('id', 'desc')
      .limit(rowsPerPage);
    if (query.cursor) {
      const [time, id] = readCursor(query.cursor, place);
      poems = poems.where(sql<boolean>`(updated_at, id) < (${new Date(Number(time))}, ${id})`);
    }
    return toPage(
      await poems.execute(),
      (poem) => ({
        id: poem.id,
        title: poem.title,
        firstLine: parseVerse(poem.opening)[0]?.lines[0]?.text ?? '',
        language: poem.language,
        status: poem.status,
        updatedAt: poem.updated_at.toISOString(),
        thumbnailUrl: thumbnailUrl(origin, poem.picture_id),
      }),
      (poem) => `${poem.updated_at.getTime()}:${poem.id}`,
    );
  };
}
