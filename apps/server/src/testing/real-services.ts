import { execFileSync, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { launch } from './launch';

export interface Service {
  url: string;
  stop(): Promise<void>;
}

// Debian keeps PostgreSQL's server programs off the PATH.
const debianPostgres = '/usr/lib/postgresql';

export function findProgram(name: string): string | undefined {
  const versions = existsSync(debianPostgres) ? readdirSync(debianPostgres).sort().reverse() : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(debianPostgres, version, 'bin')),
  ]
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));
}

function program(name: string): string {
  const path = findProgram(name);
  if (!path) throw new Error(`${name} is not installed.`);
  return path;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, with its default durability. */
export async function startPostgres(): Promise<Service> {
  const folder = mkdtempSync(join(tmpdir(), 'caesura-postgres-'));
  const options: SpawnOptions = { cwd: folder };
  if (process.getuid?.() === 0) {
    // PostgreSQL refuses to run as root.
    const nobody = 65_534;
    chownSync(folder, nobody, nobody);
    Object.assign(options, { uid: nobody, gid: nobody });
  }
  execFileSync(
    program('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const args = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
  const server = await launch(program('postgres'), args, /ready to accept connections/, options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: () => server.stop().then(() => rmSync(folder, { recursive: true })),
  };
}

/** A throwaway Redis on loopback. */
export async function startRedis(): Promise<Service> {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const server = await launch(program('redis-server'), args, /Ready to accept connections/);
  return { url: `redis://127.0.0.1:${port}`, stop: () => server.stop() };
}
