import { day, hour, minute } from '../../platform/clock';
import type { RateLimit } from '../../platform/throttle';

// Limits by network address leave room for a school or a carrier behind one.
export const limits = {
  signInsByAddress: { name: 'sign-ins', times: 300, per: 15 * minute },
  guessesByAccountAndAddress: { name: 'guesses-here', times: 10, per: 15 * minute },
  guessesByAccount: { name: 'guesses', times: 100, per: hour },
  codesByAddress: { name: 'codes', times: 60, per: hour },
  codesByEmailHourly: { name: 'codes-hourly', times: 5, per: hour },
  codesByEmailDaily: { name: 'codes-daily', times: 15, per: day },
} satisfies Record<string, RateLimit>;
