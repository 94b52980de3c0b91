import { textRules } from '@caesura/domain';
import Joi from 'joi';
import type { Endpoint } from '../endpoint';
import { code, displayLanguage, email, password, text, timeZone } from '../fields';
import { Me, Tokens } from '../shapes';
import { always } from '../shapes/reply';

const withRefreshToken = always({ refreshToken: Joi.string().max(200) });
const deviceZone = timeZone.description('The IANA zone of the device, which the account takes');

export const accountEndpoints = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Make an account, accepting the terms, and sign in',
    access: 'anyone',
    body: always({ email, password }).keys({ timeZone: deviceZone }),
    reply: Tokens,
    status: 201,
    errors: ['email_taken'],
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'anyone',
    // A password that is too short is simply a wrong one.
    body: always({ email, password: text({ ...textRules.password, min: 1 }) }).keys({
      timeZone: deviceZone,
    }),
    reply: Tokens,
    errors: ['wrong_credentials'],
  },
  sendCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a one-time code, for signing in, resetting a password or proving the address',
    access: 'anyone',
    body: always({ email }),
    errors: ['mail_unavailable'],
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    summary: 'Sign in with a code. An unknown address gets an account, accepting the terms',
    access: 'optional',
    body: always({ email, code }).keys({ timeZone: deviceZone }),
    reply: Tokens,
    errors: ['wrong_code'],
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a code, end every other sign-in, and sign in',
    access: 'anyone',
    body: always({ email, code, password }),
    reply: Tokens,
    errors: ['wrong_code', 'no_account'],
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    access: 'anyone',
    body: withRefreshToken,
    reply: Tokens,
    errors: ['session_ended'],
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'anyone',
    body: withRefreshToken,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The account, its plan and the reads left today',
    access: 'account',
    reply: Me,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change time zone or language. A new zone never ends the current day early',
    access: 'account',
    body: Joi.object({ timeZone, displayLanguage }),
    reply: Me,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Give a password to an account that has none',
    access: 'account',
    body: always({ password }),
    errors: ['password_already_set'],
  },
} as const satisfies Record<string, Endpoint>;
