import type { Redis } from 'ioredis';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { second } from './clock';
import { ApiError } from './http/api-error';
import { digest } from './keys';

/** An abuse limit. The daily quotas are not these: they live in the plan table. */
export interface RateLimit {
  name: string;
  times: number;
  per: number;
  /** Counted in each process alone, which spares the busiest paths a trip to Redis. */
  perProcess?: boolean;
}

export interface Throttle {
  /** Counts one use by `subject`, and refuses past the limit. */
  spend(limit: RateLimit, subject: string): Promise<void>;
  forgive(limit: RateLimit, subject: string): Promise<void>;
}

export const noThrottle: Throttle = {
  spend: () => Promise.resolve(),
  forgive: () => Promise.resolve(),
};

export function createThrottle(redis: Redis | undefined, prefix: string): Throttle {
  const limiters = new Map<RateLimit, RateLimiterAbstract>();

  function limiterFor(limit: RateLimit): RateLimiterAbstract {
    let limiter = limiters.get(limit);
    if (!limiter) {
      const options = {
        keyPrefix: `${prefix}:limit:${limit.name}`,
        points: limit.times,
        duration: limit.per / second,
      };
      limiter = new RateLimiterMemory(options);
      if (redis && !limit.perProcess) {
        limiter = new RateLimiterRedis({
          ...options,
          storeClient: redis,
          insuranceLimiter: limiter,
        });
      }
      limiters.set(limit, limiter);
    }
    return limiter;
  }

  // Addresses stay out of Redis.
  const keyOf = (limit: RateLimit, subject: string): string =>
    limit.perProcess ? subject : digest(subject);

  return {
    async spend(limit, subject) {
      try {
        await limiterFor(limit).consume(keyOf(limit, subject));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfter = Math.ceil(refusal.msBeforeNext / second);
        throw new ApiError('rate_limited', `Too many tries. Wait ${retryAfter} seconds.`, {
          retryAfter,
        });
      }
    },
    async forgive(limit, subject) {
      await limiterFor(limit).delete(keyOf(limit, subject));
    },
  };
}
