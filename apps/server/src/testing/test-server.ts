import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { InputOf, Poem, Tokens } from '@caesura/contract';
import type { PaidPlan } from '@caesura/domain';
import { roles, startServer, type Role } from '../compose';
import type { BundledPoem } from '../features/catalogue/bundle';
import { grantPlan } from '../features/plans/grant-plan';
import { after, day } from '../platform/clock';
import { createLifetime } from '../platform/lifetime';
import { createLog } from '../platform/log';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { createClient, type Client } from './client';
import { classics, writePicturePack } from './fixtures';
import { openMailbox, type Mailbox } from './mailbox';
import { createStorage, type Storage } from './storage';

export const password = 'a long quiet river';

export interface Account extends Client {
  id: string;
  email: string;
  tokens: Tokens;
  /** Publishes a poem, first taking the pen name "House Poet" if the account has none. */
  publish(poem?: InputOf<'createPoem'>['body']): Promise<Poem>;
}

export interface TestServer {
  url: string;
  guest: Client;
  services: Services;
  storage: Storage;
  mailbox: Mailbox;
  logLines: string[];
  /** Runs with real time, from wherever it is moved to. */
  clock: { now(): Date; advance(milliseconds: number): void; set(moment: string): void };
  register(options?: { email?: string; timeZone?: string; plan?: PaidPlan }): Promise<Account>;
  grant(email: string, plan: PaidPlan, days?: number): Promise<void>;
  /** The id of the published poem with this title. */
  idOf(title: string): Promise<string>;
  /** Leaves the storage for another server to start on. */
  halt(): Promise<void>;
  stop(): Promise<void>;
}

interface Options {
  /** The bundle to load; null for none. */
  classics?: BundledPoem[] | null;
  pictures?: boolean;
  webRoot?: string;
  /** More settings. Abuse limits are off unless this turns them on. */
  env?: Record<string, string | undefined>;
  roles?: readonly Role[];
  storage?: Storage;
}

function movableClock(): TestServer['clock'] {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds) => void (offset += milliseconds),
    set: (moment) => void (offset = Date.parse(moment) - Date.now()),
  };
}

async function catalogueSettings(
  folder: string,
  options: Options,
): Promise<Record<string, string>> {
  const env: Record<string, string> = {};
  if (options.classics !== null) {
    env.CATALOGUE_BUNDLE = join(folder, 'classics.json');
    await writeFile(env.CATALOGUE_BUNDLE, JSON.stringify(options.classics ?? classics));
  }
  if (options.pictures !== false) {
    env.PICTURE_PACK = join(folder, 'pictures');
    await writePicturePack(env.PICTURE_PACK);
  }
  return env;
}

async function registerAccount(
  server: TestServer,
  email: string,
  timeZone: string,
): Promise<Account> {
  const registered = await server.guest.register({ body: { email, password, timeZone } });
  if (registered.error) throw new Error(registered.error.message);
  const account: Account = {
    // Signs in again when the clock has been moved past the token's life.
    ...createClient(server.url, async () => {
      if (server.clock.now() >= after(new Date(account.tokens.accessExpiresAt), -5000)) {
        account.tokens = (await server.guest.logIn({ body: { email, password } })).body;
      }
      return account.tokens.accessToken;
    }),
    id: registered.body.accountId,
    email,
    tokens: registered.body,
    async publish(poem) {
      if (!(await account.getMe()).body.poet)
        await account.savePoet({ body: { penName: 'House Poet', country: 'IE' } });
      const { body, error } = await account.createPoem({
        body: {
          title: 'Tide Table',
          body: 'salt\nwind\n\nhome',
          language: 'en',
          moods: ['freedom'],
          status: 'published',
          ...poem,
        },
      });
      if (error) throw new Error(error.message);
      return body;
    },
  };
  return account;
}

/** The real server in this process, on a free port, with storage and a mailbox of its own. */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
  const storage = options.storage ?? (await createStorage());
  const mailbox = await openMailbox();
  const env = {
    ...storage.env,
    ...(await catalogueSettings(storage.folder, options)),
    SMTP_URL: mailbox.url,
    RATE_LIMITS: 'off',
    ...options.env,
  };
  // A root with no sample catalogue beside it.
  const settings = readSettings(env, { projectRoot: join(storage.folder, 'project') });
  const clock = movableClock();
  const logLines: string[] = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const lifetime = createLifetime(log);
  lifetime.onClose(() => mailbox.close());
  const { port, services } = await startServer(
    { ...settings, webRoot: options.webRoot ?? settings.webRoot },
    {
      roles: options.roles ?? roles,
      clock: clock.now,
      lifetime,
      log,
      announce: (message) => log.info(message),
    },
  ).catch(async (error: unknown) => {
    await lifetime.close();
    throw error;
  });

  const url = `http://127.0.0.1:${port}`;
  const server: TestServer = {
    url,
    services,
    storage,
    mailbox,
    logLines,
    clock,
    guest: createClient(url),
    async register({ email = `${randomUUID()}@example.test`, timeZone = 'UTC', plan } = {}) {
      const account = await registerAccount(server, email, timeZone);
      if (plan) await server.grant(email, plan);
      return account;
    },
    async grant(email, plan, days = 30) {
      await grantPlan(services.db, email, plan, after(clock.now(), days * day));
    },
    async idOf(title) {
      const poems = services.db.selectFrom('poems').select('id').where('status', '=', 'published');
      return (await poems.where('title', '=', title).executeTakeFirstOrThrow()).id;
    },
    halt: () => lifetime.close(),
    async stop() {
      await lifetime.close();
      await storage.remove();
    },
  };
  return server;
}
