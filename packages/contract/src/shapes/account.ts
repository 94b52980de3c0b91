import Joi from 'joi';
import { count, displayLanguage, id, instant, nullable } from '../fields';
import { Poet } from './poet';
import { always } from './reply';

const tier = Joi.string().valid('free', 'premium');

export const Tokens = always({
  accountId: id,
  accessToken: Joi.string(),
  accessExpiresAt: instant,
  refreshToken: Joi.string(),
  refreshExpiresAt: instant.description('The sign-in ends then, unless it is refreshed first'),
}).keys({
  offerNewPassword: Joi.boolean().description('Proving the address ended an earlier password'),
});

export const Me = always({
  id,
  email: Joi.string(),
  emailProven: Joi.boolean(),
  hasPassword: Joi.boolean(),
  timeZone: Joi.string(),
  displayLanguage,
  readerTier: tier,
  poetTier: tier,
  premiumUntil: nullable(instant),
  entitlements: always({ readsPerDay: nullable(count), listenToOthers: Joi.boolean() }),
  readsRemaining: nullable(count).description('Null if unlimited'),
  readsResetAt: instant,
  poet: nullable(Poet),
});
