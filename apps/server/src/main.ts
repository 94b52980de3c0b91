import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { roles, startServer, type Role } from './compose';
import { second, systemClock } from './platform/clock';
import { createLifetime } from './platform/lifetime';
import { createLog } from './platform/log';
import { exitWith, OperatorError } from './platform/operator-error';
import { readSettings, type Settings } from './platform/settings';
import { projectRoot } from './project-root';

const timeToStop = 25 * second;

function chosenRoles(words: string[], { mode }: Settings): readonly Role[] {
  const role = roles.find((name) => name === words.join(' '));
  if (role) return [role];
  if (words.length > 0) throw new OperatorError('Usage: npm start -- [api | worker] [--lan]');
  if (mode === 'local') return roles;
  throw new OperatorError(
    'Production runs two kinds of process: `npm start -- api` and `npm start -- worker`.',
  );
}

function addresses(host: string, port: number): string[] {
  if (host !== '0.0.0.0') return [`http://${isIPv6(host) ? `[${host}]` : host}:${port}`];
  return Object.values(networkInterfaces())
    .flatMap((links) => links ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => `http://${address}:${port}`);
}

async function main(args: string[]): Promise<void> {
  const settings = readSettings(process.env, { projectRoot, lan: args.includes('--lan') });
  const running = chosenRoles(
    args.filter((word) => word !== '--lan'),
    settings,
  );
  const log = createLog(settings.LOG_LEVEL);
  const announce =
    settings.mode === 'local' ? console.log : (message: string): void => log.info(message);
  const lifetime = createLifetime(log);

  // Listening from the start, so that a signal never cuts a migration or an import short. npm
  // passes Ctrl-C on a second time, so a repeat must not mean "stop at once".
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  try {
    const { port } = await startServer(settings, {
      roles: running,
      clock: systemClock,
      lifetime,
      log,
      announce,
    });
    announce(
      port === undefined
        ? 'The worker is ready.'
        : `Caesura is ready at ${addresses(settings.HOST, port).join(' and ')}`,
    );
    await signalled;
    announce('Stopping…');
  } finally {
    setTimeout(() => exitWith(new OperatorError('Stopping took too long.')), timeToStop).unref();
    await lifetime.close();
  }
}

main(process.argv.slice(2)).then(() => process.exit(0), exitWith);
