// The server's tests again on real PostgreSQL and Redis, then the browser tests.
// Arguments go on to vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findProgram, startPostgres, startRedis } from '@caesura/server/testing';

async function vitest(project: string, env: NodeJS.ProcessEnv = {}): Promise<void> {
  const filters = process.argv.slice(2);
  const args = [
    'run',
    '--project',
    project,
    ...(filters.length > 0 ? ['--passWithNoTests', ...filters] : []),
  ];
  const [code] = (await once(
    spawn('vitest', args, { stdio: 'inherit', env: { ...process.env, ...env } }),
    'exit',
  )) as [number | null];
  if (code !== 0) process.exitCode = 1;
}

function canRun(suite: string, programs: string[]): boolean {
  const missing = programs.filter((name) => !findProgram(name));
  if (missing.length === 0) return true;
  console.error(`Not running the ${suite}. Missing: ${missing.join(', ')}.`);
  console.error('On Debian: apt-get install chromium postgresql redis-server');
  if (process.env.CI === 'true') process.exitCode = 1;
  return false;
}

if (canRun('tests on real services', ['postgres', 'redis-server'])) {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  try {
    await vitest('server', { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url });
  } finally {
    await Promise.all([postgres.stop(), redis.stop()]);
  }
}
if (canRun('browser tests', ['chromium'])) await vitest('e2e');
