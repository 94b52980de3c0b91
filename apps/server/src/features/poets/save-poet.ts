import type { Poet } from '@caesura/contract';
import { sql } from 'kysely';
import { minute } from '../../platform/clock';
import type { InTransaction } from '../../platform/database/database';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import type { RateLimit } from '../../platform/throttle';
import { lockUser } from '../accounts/users';
import { headingWords } from '../search/words';
import { findPoet, presentPoet } from './poets';

const editsByAccount: RateLimit = { name: 'poet-edits', times: 60, per: 10 * minute };

/** Poems are listed under their poet's country and found by their poet's name. */
async function relistPoems(trx: InTransaction, poet: Poet): Promise<void> {
  const poems = await trx
    .selectFrom('poems')
    .select(['id', 'title'])
    .where('poet_id', '=', poet.id)
    .execute();
  const ids = poems.map(({ id }) => id);
  const headings = poems.map(({ title }) => headingWords(title, poet.penName));
  await sql`
    update poems set country_code = ${poet.country}, heading_words = changed.heading::tsvector
    from unnest(${ids}::uuid[], ${headings}::text[]) as changed (id, heading)
    where poems.id = changed.id`.execute(trx);
}

export function savePoet({ db, throttle }: Needs<'db' | 'throttle'>): Handler<'savePoet'> {
  return async ({ body: { penName, country, bio, links }, caller }) => {
    await throttle.spend(editsByAccount, caller.id);
    const page = { name: penName, country, bio, links: links && JSON.stringify(links) };
    return db.transaction().execute(async (trx) => {
      await lockUser(trx, 'id', caller.id);
      const before = await findPoet(trx, 'user_id', caller.id);
      const poet = presentPoet(
        await trx
          .insertInto('poets')
          .values({ user_id: caller.id, ...page })
          .onConflict((conflict) => conflict.column('user_id').doUpdateSet(page))
          .returningAll()
          .executeTakeFirstOrThrow(),
      );
      if (before && (before.penName !== penName || before.country !== country))
        await relistPoems(trx, poet);
      return poet;
    });
  };
}
