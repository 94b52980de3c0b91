import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepare, type Placeholders } from '../../platform/database/prepared';
import { noSuchPoem, visiblePoem, type PoemRow } from '../poems/poem-view';
import { isRecorded, readsSpent } from './reads-today';

export interface Attempt {
  userId: string;
  poemId: string;
  kind: 'read' | 'listen';
  date: string;
  now: Date;
  /** How many poems by others the day allows; null is unlimited. */
  allowance: number | null;
}

export interface Passage {
  poem: PoemRow;
  allowed: boolean;
  readsSpent: number;
}

interface GateRow extends PoemRow {
  is_recorded: boolean;
  spent: number;
  is_due: boolean;
  is_granted: boolean;
  slot: number | null;
}

/** One statement, so one transaction: it finds the poem, counts the day and records the event. */
function gateStatement(db: Database, attempt: Placeholders<Attempt>): RawBuilder<GateRow> {
  const { userId, poemId, kind, date, now } = attempt;
  const allowance = sql`${attempt.allowance}::integer`;
  const poem = visiblePoem(db, poemId, userId).select([
    isRecorded(attempt, kind).as('is_recorded'),
    readsSpent(attempt).as('spent'),
  ]);
  return sql<GateRow>`
    with poem as (
      select *, author_id is distinct from ${userId} and not is_recorded
        and coalesce(spent < ${allowance}, true) as is_due
      from ${poem} as found
    ), granted as (
      insert into read_events (user_id, local_day, kind, poem_id, slot, at)
      select ${userId}, ${date}, ${kind}, id, case when ${allowance} is not null then spent + 1 end, ${now}
      from poem where is_due
      on conflict do nothing
      returning poem_id, slot
    )
    select poem.*, granted.poem_id is not null as is_granted, granted.slot
    from poem left join granted on true`;
}

/**
 * The read gate. Each limited read takes the day's next numbered slot, and a unique index gives a
 * slot to one request only. A request that loses that race looks again, so no lock is needed.
 */
export function createGate(db: Database): (attempt: Attempt) => Promise<Passage> {
  const tryGate = prepare(db, (attempt: Placeholders<Attempt>) => gateStatement(db, attempt));
  return async (attempt) => {
    for (;;) {
      const [poem] = await tryGate(attempt);
      if (!poem) throw noSuchPoem();
      if (poem.is_due && !poem.is_granted) continue;
      const allowed = poem.is_granted || poem.is_recorded || poem.author_id === attempt.userId;
      return { poem, allowed, readsSpent: poem.slot ?? poem.spent };
    }
  };
}
