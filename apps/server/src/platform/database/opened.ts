import type { PgPool } from 'bullmq';
import type { Lifetime } from '../lifetime';
import type { Announce, Log } from '../log';
import type { Database } from './database';

export interface Surroundings {
  lifetime: Lifetime;
  log: Log;
  announce: Announce;
}

export interface OpenDatabase {
  db: Database;
  /** A pool for BullMQ, where there is no Redis. */
  queuePool(): PgPool;
  /** Gives a new embedded database its first snapshot. Call once it is filled. */
  ensureSnapshot?(): Promise<void>;
}
