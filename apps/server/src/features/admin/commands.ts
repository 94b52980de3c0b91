import { parseArgs } from 'node:util';
import { fields } from '@caesura/contract/schemas';
import { paidPlans, type PaidPlan } from '@caesura/domain';
import Joi from 'joi';
import { after, day } from '../../platform/clock';
import { messageOf, OperatorError } from '../../platform/operator-error';
import type { Needs } from '../../platform/services';
import { grantPlan } from '../plans/grant-plan';

/** Does its work and returns what to print. */
export type AdminCommand = (services: Needs<'clock' | 'db'>) => Promise<string>;

export const usage = `Usage: npm run admin -- grant <email> ${paidPlans.join('|')} [--days <number>]

Gives an account a plan, for 365 days unless --days says otherwise. --days 0 ends a grant.`;

const grantArguments = Joi.object<{
  command: 'grant';
  email: string;
  plan: PaidPlan;
  days: number;
  extra: never;
}>({
  command: Joi.valid('grant').required(),
  email: fields.email.required(),
  plan: Joi.valid(...paidPlans).required(),
  days: Joi.number().integer().min(0).max(36_500).default(365),
  extra: Joi.forbidden().label('a fourth word'),
}).prefs({ errors: { wrap: { label: false } } });

export function parseCommand(args: string[]): AdminCommand {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { days: { type: 'string' } },
    });
    const [command, address, planName, extra] = positionals;
    const { email, plan, days } = Joi.attempt(
      { command, email: address, plan: planName, extra, ...values },
      grantArguments,
    );
    return async ({ db, clock }) => {
      const until = after(clock(), days * day);
      if (!(await grantPlan(db, email, plan, until)))
        throw new OperatorError(`No account has the address ${email}.`);
      return days === 0
        ? `Ended the ${plan} grant of ${email}.`
        : `${email} has the ${plan} plan until ${until.toISOString()}.`;
    };
  } catch (error) {
    const reason = Joi.isError(error) ? error.details[0]?.message : messageOf(error);
    throw new OperatorError(`${reason}\n\n${usage}`);
  }
}
