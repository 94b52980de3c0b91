import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@caesura/contract';
import { missingToPublish } from '@caesura/domain';
import type { Selectable, UpdateObject } from 'kysely';
import type { InTransaction } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/api-error';
import { speechAfterEdit } from '../listening/speech-state';
import { illustrate } from '../pictures/illustrate';
import { nextContemporaryPosition } from '../poems/position';
import { findPoet } from '../poets/poets';
import { headingWords, indexedWords } from '../search/words';

const storedColumns = [
  'id',
  'author_id',
  'title',
  'body',
  'language',
  'moods',
  'status',
  'revision',
  'position',
  'published_at',
  'tts_key',
  'tts_status',
] as const;

export type Manuscript = Pick<Selectable<Tables['poems']>, (typeof storedColumns)[number]>;
export type Edit = InputOf<'updatePoem'>['body'];

export function lockManuscript(
  trx: InTransaction,
  id: string,
  authorId: string,
): Promise<Manuscript | undefined> {
  return trx
    .selectFrom('poems')
    .select(storedColumns)
    .where('id', '=', id)
    .where('author_id', '=', authorId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function withEdit(stored: Manuscript, edit: Edit): Manuscript {
  const {
    title = stored.title,
    body = stored.body,
    language = stored.language,
    moods = stored.moods,
    status = stored.status,
  } = edit;
  return { ...stored, title, body, language, moods, status };
}

/** What a published poem needs to be listed and found. It keeps its first date and place. */
async function listing(
  trx: InTransaction,
  poem: Manuscript,
  now: Date,
): Promise<UpdateObject<Tables, 'poems'>> {
  const poet = poem.author_id ? await findPoet(trx, 'user_id', poem.author_id) : null;
  const missing = missingToPublish(poem, poet !== null);
  if (!poet || missing.length > 0) {
    throw new ApiError('incomplete_poem', `Publishing still needs: ${missing.join(', ')}.`, {
      missing,
    });
  }
  return {
    poet_id: poet.id,
    country_code: poet.country,
    position: poem.position ?? nextContemporaryPosition,
    published_at: poem.published_at ?? now,
    heading_words: headingWords(poem.title, poet.penName),
    body_words: indexedWords(poem.body),
  };
}

/** Applies an edit to a locked manuscript, and returns the manuscript as it then stands. */
export async function applyEdit(
  trx: InTransaction,
  stored: Manuscript,
  edit: Edit,
  now: Date,
): Promise<Manuscript> {
  const poem = withEdit(stored, edit);
  // A request repeated after a lost reply changes nothing, and is no conflict.
  if (stored.revision > 0 && isDeepStrictEqual(poem, { ...stored })) return stored;
  if (edit.revision !== undefined && edit.revision !== stored.revision) {
    throw new ApiError(
      'revision_conflict',
      'The poem was changed elsewhere since this revision. Nothing was overwritten.',
    );
  }
  const { title, body, language, moods, status } = poem;
  const saved = await trx
    .updateTable('poems')
    .set({
      title,
      body,
      language,
      moods,
      status,
      revision: stored.revision + 1,
      updated_at: now,
      ...speechAfterEdit(poem),
      ...(status === 'published' && (await listing(trx, poem, now))),
    })
    .where('id', '=', poem.id)
    .returning(storedColumns)
    .executeTakeFirstOrThrow();
  if (status === 'published') await illustrate(trx, poem.id);
  return saved;
}
