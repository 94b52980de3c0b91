import { ApiError } from '../../platform/http/api-error';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import type { Mail } from '../../platform/mail';
import { codeMinutes, newCode, storeCode } from './codes';
import { limits } from './limits';

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `Your Caesura code is ${code}`,
    text:
      `Enter ${code} in Caesura. The code works once, within ${codeMinutes} minutes.\n\n` +
      'If you did not ask for it, you can ignore this mail. Never pass the code on.\n',
  };
}

/** Known and unknown addresses are treated alike. */
export function sendCode(
  services: Needs<'db' | 'keys' | 'log' | 'sendMail' | 'throttle'>,
): Handler<'sendCode'> {
  const { log, sendMail, throttle } = services;
  return async ({ body: { email }, ip, now }) => {
    await throttle.spend(limits.codesByAddress, ip);
    await throttle.spend(limits.codesByEmailHourly, email);
    await throttle.spend(limits.codesByEmailDaily, email);
    const code = newCode();
    await storeCode(services, { email, code }, now);
    await sendMail(codeMail(email, code)).catch((error: NodeJS.ErrnoException) => {
      // A mail server's refusal quotes the address, so only its kind is logged.
      log.error({ code: error.code }, 'A mail could not be sent');
      throw new ApiError(
        'mail_unavailable',
        'The code could not be mailed. Check the address, or try again later.',
      );
    });
  };
}
