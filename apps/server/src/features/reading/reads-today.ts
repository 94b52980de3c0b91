import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../platform/http/handler';
import type { PoemRow } from '../poems/poem-view';

interface ReaderDay {
  userId: RawBuilder<string | null> | string;
  date: RawBuilder<string | null> | string;
}

/** How many of the day's limited reads are spent. */
export function readsSpent({ userId, date }: ReaderDay): RawBuilder<number> {
  return sql`(
    select coalesce(max(slot), 0) from read_events where user_id = ${userId} and local_day = ${date}
  )`;
}

/** A column for a query on `poems`: whether the day already has this event for the poem. */
export function isRecorded(
  { userId, date }: ReaderDay,
  kind: RawBuilder<string> | string,
): RawBuilder<boolean> {
  return sql`exists (
    select from read_events
    where poem_id = poems.id and local_day = ${date} and user_id = ${userId} and kind = ${kind}
  )`;
}

/** Whether the text is the caller's to see without spending a read. */
export function mayAlreadyRead(caller: Caller, poem: PoemRow & { is_recorded: boolean }): boolean {
  return (
    poem.is_recorded ||
    poem.author_id === caller.id ||
    caller.membership.entitlements.readsPerDay === null
  );
}
