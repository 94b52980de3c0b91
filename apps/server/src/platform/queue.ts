import {
  createPostgresBackend,
  Queue,
  runMigrations,
  Worker,
  type Job,
  type PgPool,
  type Processor,
} from 'bullmq';
import type { Redis } from 'ioredis';
import { second } from './clock';
import type { Lifetime } from './lifetime';
import type { Log } from './log';

export interface JobPayloads {
  speak: { poemId: string; mediaKey: string };
}

export type JobName = keyof JobPayloads;

export type JobHandler<Name extends JobName> = (
  payload: JobPayloads[Name],
  attempt: { isLast: boolean },
) => Promise<void>;

export type JobHandlers = { [Name in JobName]: JobHandler<Name> };

export interface JobQueue {
  /**
   * Asks for a job, unless one with this id is waiting or running. It cannot fail or hold up a
   * request: PostgreSQL records what is due, and a sweep asks again.
   */
  request<Name extends JobName>(name: Name, id: string, payload: JobPayloads[Name]): void;
  work(handlers: JobHandlers): void;
}

type Part = Pick<Queue, 'close'> & {
  on(event: 'error', listener: (error: Error) => void): unknown;
};

/** BullMQ on Redis or on PostgreSQL. */
export interface QueueBackend {
  queue(): Part & Pick<Queue, 'add'>;
  worker(process: Processor): Part;
}

const queueName = 'jobs';
const retries = 3;
export const jobConcurrency = 2;

export function redisBackend(redis: Redis, url: string, prefix: string): QueueBackend {
  return {
    queue: () => new Queue(queueName, { connection: redis, prefix }),
    worker: (process) =>
      new Worker(queueName, process, { connection: { url }, prefix, concurrency: jobConcurrency }),
  };
}

export async function postgresBackend(connection: PgPool): Promise<QueueBackend> {
  const client = await connection.connect();
  await runMigrations(client).finally(() => client.release());
  return {
    queue: () => new Queue(queueName, { connection }, createPostgresBackend),
    worker: (process) =>
      new Worker(
        queueName,
        process,
        { connection, concurrency: jobConcurrency },
        createPostgresBackend,
      ),
  };
}

export function createJobQueue(backend: QueueBackend, lifetime: Lifetime, log: Log): JobQueue {
  function supervised<Opened extends Part>(part: Opened): Opened {
    part.on('error', (err) => log.warn({ err }, 'The job queue is unreachable'));
    lifetime.onClose(() => part.close());
    return part;
  }
  const queue = supervised(backend.queue());

  return {
    request(name, jobId, payload) {
      queue
        .add(name, payload, {
          jobId,
          attempts: 1 + retries,
          backoff: { type: 'exponential', delay: second },
          removeOnComplete: true,
          removeOnFail: true,
        })
        .catch((err: unknown) => log.warn({ err, job: name }, 'A job waits for the next sweep'));
    },
    work(handlers) {
      async function process(job: Job<JobPayloads[JobName]>): Promise<void> {
        try {
          await handlers[job.name as JobName](job.data, { isLast: job.attemptsMade >= retries });
        } catch (err) {
          log.warn(
            { err, job: job.name, jobId: job.id, attempt: job.attemptsMade + 1 },
            'A job failed',
          );
          throw err;
        }
      }
      supervised(backend.worker(process));
    },
  };
}
