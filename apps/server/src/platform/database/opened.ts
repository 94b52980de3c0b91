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
  /** Makes what is stored so far safe from a power cut. A PostgreSQL server does that itself. */
  secure?(): Promise<void>;
}
