import type { PaidPlan } from '@caesura/domain';
import { sql } from 'kysely';
import type { Queries } from '../../platform/database/database';

/** Gives a plan without a store, replacing an earlier grant of it. False if there is no account. */
export async function grantPlan(
  db: Queries,
  email: string,
  plan: PaidPlan,
  until: Date,
): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return false;
  await db
    .insertInto('subscriptions')
    .values({ user_id: user.id, plan, source: 'grant', paid_through: until })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'plan'])
        .where('source', '=', sql.lit('grant'))
        .doUpdateSet({ paid_through: until }),
    )
    .execute();
  return true;
}
