import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** The code in the latest mail to an address. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. It has no mailbox at `bounce.test`. */
export async function openMailbox(): Promise<Mailbox> {
  const latest = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@bounce.test') ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      void text(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) latest.set(address, mail);
        done();
      });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    codeFor(email) {
      const code = /^Subject: .*(\d{6})/m.exec(latest.get(email) ?? '')?.[1];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
