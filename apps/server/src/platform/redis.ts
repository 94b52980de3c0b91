import { Redis } from 'ioredis';
import type { Lifetime } from './lifetime';
import type { Log } from './log';
import { messageOf, OperatorError } from './operator-error';

/** A connection that fails at once while Redis is away, so that no request waits for it. */
export async function connectRedis(url: string, lifetime: Lifetime, log: Log): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: 2000,
  });
  lifetime.onClose(() => redis.disconnect());
  let cause: unknown;
  redis.on('error', (err) => {
    cause = err;
    log.warn({ err }, 'Redis is unreachable');
  });
  await redis.connect().catch((error: unknown) => {
    throw new OperatorError(`Cannot connect to REDIS_URL: ${messageOf(cause ?? error)}`);
  });
  return redis;
}
