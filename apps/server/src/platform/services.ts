import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Keys } from './keys';
import type { Log } from './log';
import type { SendMail } from './mail';
import type { MediaStore } from './media-store';
import type { JobQueue } from './queue';
import type { Throttle } from './throttle';

export interface Services {
  clock: Clock;
  db: Database;
  jobs: JobQueue;
  keys: Keys;
  log: Log;
  media: MediaStore;
  sendMail: SendMail;
  throttle: Throttle;
}

/** A use case names the services that it needs, and can reach no others. */
export type Needs<Name extends keyof Services> = Pick<Services, Name>;
