import { readsRemaining } from '@caesura/domain';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { presentCard, type CardRow } from '../poems/cards';
import { presentPoem } from '../poems/poem-view';
import { createGate } from './gate';

export function recordRead({ db }: Needs<'db'>): Handler<'recordRead'> {
  const pass = createGate(db);
  return async ({ body: { poemId, kind }, caller, now, origin }) => {
    const { entitlements } = caller.membership;
    const listensPerDay = entitlements.listenToOthers ? null : 0;
    const { poem, allowed, readsSpent } = await pass({
      userId: caller.id,
      poemId,
      kind,
      date: caller.today.date,
      now,
      allowance: kind === 'read' ? entitlements.readsPerDay : listensPerDay,
    });
    const day = {
      remaining: readsRemaining(entitlements, readsSpent),
      resetsAt: caller.today.endsAt.toISOString(),
    };
    const view = presentPoem(poem, { caller, origin, mayRead: allowed });
    // A listen recorded earlier today does not outlast the plan that allowed it.
    if (kind === 'listen') return { allowed: view.canListen, ...day };
    // Only another's poem is refused, and that one is published.
    return allowed
      ? { allowed, ...day, poem: view }
      : { allowed, ...day, card: presentCard(poem as CardRow, origin) };
  };
}
