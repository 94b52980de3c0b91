import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { second } from '../clock';
import type { Lifetime } from '../lifetime';
import { messageOf, OperatorError } from '../operator-error';

const timeToFinish = 5 * second;

/** Listens until the lifetime closes, then lets running requests finish. Returns the port. */
export async function listen(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
  lifetime: Lifetime,
): Promise<number> {
  // Keep-alive outlasts a proxy's usual 60 s, so that the proxy is the one to hang up.
  const server = createServer(
    { requestTimeout: 60 * second, keepAliveTimeout: 65 * second },
    listener,
  );
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new OperatorError(
      `Cannot listen on port ${port}. Choose another with PORT. (${messageOf(error)})`,
    );
  });
  lifetime.onClose(async () => {
    const reaper = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), timeToFinish);
    await once(server.close(), 'close');
    clearInterval(reaper);
    clearTimeout(deadline);
  });
  return (server.address() as AddressInfo).port;
}
