import type { PaidPlan } from '@caesura/domain';
import { sql, type AliasedRawBuilder } from 'kysely';

/** A column for a query on `users`: when the last of its subscriptions to a plan ends. */
export function paidThrough<Plan extends PaidPlan>(
  plan: Plan,
): AliasedRawBuilder<Date | null, Plan> {
  return sql<Date | null>`(
    select max(paid_through) from subscriptions where user_id = users.id and plan = ${sql.lit(plan)}
  )`.as(plan);
}
