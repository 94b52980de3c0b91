import { readFile, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { writeDurably } from '../../platform/files';
import { listen } from '../../platform/http/listen';
import { isSameSecret, randomToken } from '../../platform/keys';
import type { Lifetime } from '../../platform/lifetime';
import { messageOf, OperatorError } from '../../platform/operator-error';
import type { Needs } from '../../platform/services';
import { parseCommand } from './commands';

// Only one process may open the embedded database, so a running server takes admin commands on a
// loopback port of its own. The port and its token are in a file that only the owner can read.

const host = '127.0.0.1';
const controlFile = (dataDir: string): string => join(dataDir, 'control.json');

export async function openControlPort(
  services: Needs<'clock' | 'db'>,
  dataDir: string,
  lifetime: Lifetime,
): Promise<void> {
  const token = randomToken();
  async function run(request: IncomingMessage): Promise<string> {
    if (!isSameSecret(request.headers.authorization ?? '', token))
      throw new Error('Wrong control token.');
    return parseCommand((await json(request)) as string[])(services);
  }
  const port = await listen(
    (request, response) => {
      run(request).then(
        (output) => response.end(output),
        (error: unknown) => response.writeHead(400).end(messageOf(error)),
      );
    },
    { host, port: 0 },
    lifetime,
  );
  await writeDurably(controlFile(dataDir), JSON.stringify({ port, token }));
  lifetime.onClose(() => rm(controlFile(dataDir), { force: true }));
}

export async function sendToRunningServer(dataDir: string, args: string[]): Promise<string> {
  let response: Response;
  try {
    const { port, token } = JSON.parse(await readFile(controlFile(dataDir), 'utf8')) as {
      port: number;
      token: string;
    };
    response = await fetch(`http://${host}:${port}`, {
      method: 'POST',
      headers: { authorization: token },
      body: JSON.stringify(args),
    });
  } catch {
    throw new OperatorError(
      `The server that uses ${dataDir} is starting or stopping. Try again in a moment.`,
    );
  }
  if (!response.ok) throw new OperatorError(await response.text());
  return response.text();
}
