import type { Poem } from '@caesura/contract';
import { mayListen } from '@caesura/domain';
import type { RawBuilder, Selectable, SelectQueryBuilder } from 'kysely';
import type { Queries } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound, type ApiError } from '../../platform/http/api-error';
import type { Caller } from '../../platform/http/handler';
import { presentPicture } from '../pictures/addresses';
import { cardColumns, kindOf, type CardRow } from './cards';
import { isVisibleTo } from './visibility';

const pageColumns = [
  'body',
  'country_code',
  'source_title',
  'source_url',
  'source_revision',
  'status',
  'revision',
  'published_at',
  'tts_status',
] as const;

export type PoemRow = Pick<
  Selectable<Tables['poems']>,
  (typeof pageColumns)[number] | Exclude<keyof CardRow, 'poet_name'>
> & {
  poet_name: string | null;
  picture_credit: string | null;
};

/** Hidden and missing poems answer alike. */
export const noSuchPoem = (): ApiError => notFound('poem');

export function visiblePoem(
  db: Queries,
  poemId: RawBuilder<string> | string,
  viewerId: RawBuilder<string | null> | string,
): SelectQueryBuilder<Tables, 'poems', PoemRow> {
  return db
    .selectFrom('poems')
    .leftJoin('poets', 'poets.id', 'poems.poet_id')
    .leftJoin('pictures', 'pictures.id', 'poems.picture_id')
    .select([...cardColumns, ...pageColumns, 'pictures.credit as picture_credit'])
    .where('poems.id', '=', poemId)
    .where(isVisibleTo(viewerId))
    .$castTo<PoemRow>();
}

export interface View {
  caller: Caller | null;
  origin: string;
  mayRead: boolean;
}

/** The text goes into the reply only if `mayRead`. */
export function presentPoem(row: PoemRow, { caller, origin, mayRead }: View): Poem {
  const isOwn = caller?.id === row.author_id;
  return {
    id: row.id,
    title: row.title,
    body: mayRead ? row.body : null,
    language: row.language,
    moods: row.moods,
    kind: kindOf(row),
    poet: row.poet_id && row.poet_name ? { id: row.poet_id, name: row.poet_name } : null,
    countryCode: row.country_code,
    picture: presentPicture(origin, row.picture_id, row.picture_credit),
    sourceTitle: row.source_title,
    sourceUrl: row.source_url,
    sourceRevision: row.source_revision,
    status: row.status,
    revision: row.revision,
    publishedAt: row.published_at?.toISOString() ?? null,
    ttsStatus: row.tts_status,
    isOwn,
    canListen: caller !== null && mayListen(caller.membership.entitlements, isOwn),
  };
}
