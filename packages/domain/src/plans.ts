export const paidPlans = ['reader', 'poet'] as const;
export type PaidPlan = (typeof paidPlans)[number];
export type Plan = 'free' | PaidPlan;
export type Tier = 'free' | 'premium';

export interface Entitlements {
  /** Distinct poems by others in one local day; null is unlimited. */
  readsPerDay: number | null;
  /** One's own poems can always be heard. */
  listenToOthers: boolean;
}

const free: Entitlements = { readsPerDay: 3, listenToOthers: false };
const reader: Entitlements = { ...free, readsPerDay: null, listenToOthers: true };

/** The one table of what each plan allows. Poet Premium includes all of Reader Premium. */
export const plans: Record<Plan, Entitlements> = { free, reader, poet: { ...reader } };

/** For each plan, the latest paid-through moment among an account's subscriptions. */
export type PaidThrough = Record<PaidPlan, Date | null>;

export interface Membership {
  plan: Plan;
  readerTier: Tier;
  poetTier: Tier;
  /** When the last running plan ends. */
  premiumUntil: Date | null;
  entitlements: Entitlements;
}

export function membershipAt(paidThrough: PaidThrough, now: Date): Membership {
  const endOf = (plan: PaidPlan): number => paidThrough[plan]?.getTime() ?? 0;
  const running = paidPlans.filter((plan) => endOf(plan) > now.getTime());
  const plan = running[running.length - 1] ?? 'free';
  return {
    plan,
    readerTier: plan === 'free' ? 'free' : 'premium',
    poetTier: plan === 'poet' ? 'premium' : 'free',
    premiumUntil: plan === 'free' ? null : new Date(Math.max(...running.map(endOf))),
    entitlements: plans[plan],
  };
}

export function readsRemaining({ readsPerDay }: Entitlements, spent: number): number | null {
  return readsPerDay === null ? null : Math.max(0, readsPerDay - spent);
}

export function mayListen({ listenToOthers }: Entitlements, isOwnPoem: boolean): boolean {
  return isOwnPoem || listenToOthers;
}
