import { createTransport } from 'nodemailer';
import { second } from './clock';
import type { Announce } from './log';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

// Shorter than the app waits for a reply, so that the user hears why no mail came.
const timeout = 8 * second;

export function smtpMail(url: string, from = 'Caesura <caesura@localhost>'): SendMail {
  const transport = createTransport({
    url,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}

/** Local mode without SMTP: the subject carries the code. */
export function printedMail(announce: Announce): SendMail {
  return ({ to, subject }) => Promise.resolve(announce(`Mail to ${to}: ${subject}`));
}
