import { existsSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import Joi from 'joi';
import { OperatorError } from './operator-error';

interface Environment {
  HOST: string;
  PORT: number;
  PUBLIC_URL?: string;
  TRUSTED_PROXIES: number;
  DATA_DIR?: string;
  DATABASE_URL?: string;
  REDIS_URL?: string;
  REDIS_PREFIX: string;
  SMTP_URL?: string;
  MAIL_FROM?: string;
  SECRET_KEY?: string;
  CATALOGUE_BUNDLE?: string;
  PICTURE_PACK?: string;
  OFFLINE: boolean;
  RATE_LIMITS: 'on' | 'off';
  LOG_LEVEL: string;
}

export interface Settings extends Environment {
  mode: 'local' | 'production';
  DATA_DIR: string;
  webRoot: string;
}

const optional = Joi.string().trim().empty('');
const wholeNumber = Joi.number().integer().min(0).empty('');

function address(...schemes: string[]): Joi.StringSchema {
  const starts = schemes.map((scheme) => `${scheme}://`);
  return optional.custom((value: string, helpers) =>
    URL.canParse(value) && starts.some((start) => value.startsWith(start))
      ? value
      : helpers.message({ custom: `{#label} must be an address like ${starts.join(' or ')}` }),
  );
}

const environment = Joi.object<Environment, true>({
  HOST: optional.hostname().default('127.0.0.1'),
  PORT: wholeNumber.max(65_535).default(3000),
  PUBLIC_URL: address('https', 'http').replace(/\/+$/, ''),
  TRUSTED_PROXIES: wholeNumber.default(0),
  DATA_DIR: optional,
  DATABASE_URL: address('postgres', 'postgresql'),
  REDIS_URL: address('redis', 'rediss'),
  REDIS_PREFIX: optional.default('caesura'),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: optional,
  SECRET_KEY: optional.min(32),
  CATALOGUE_BUNDLE: optional,
  PICTURE_PACK: optional,
  OFFLINE: Joi.boolean()
    .truthy('1')
    .falsy('0')
    .empty('')
    .default(false)
    .messages({ 'boolean.base': 'OFFLINE must be 1 or 0' }),
  RATE_LIMITS: optional.valid('on', 'off').default('on'),
  LOG_LEVEL: optional.valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
}).prefs({
  abortEarly: false,
  stripUnknown: true,
  errors: { wrap: { label: false } },
  messages: { 'any.required': '{#label} must be set in production' },
});

const productionEnvironment = environment.fork(
  ['PUBLIC_URL', 'DATA_DIR', 'DATABASE_URL', 'REDIS_URL', 'SMTP_URL', 'MAIL_FROM', 'SECRET_KEY'],
  (setting) => setting.required(),
);

function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

function conflicts(settings: Settings, lan: boolean): string[] {
  const { mode, HOST, OFFLINE, SMTP_URL } = settings;
  const found: string[] = [];
  if (mode === 'local' && !lan && !isLoopback(HOST)) {
    found.push(
      'HOST must be a loopback address in local mode. Use `npm start -- --lan` to reach the ' +
        'server from your own phone, or NODE_ENV=production to serve others',
    );
  }
  if (OFFLINE && SMTP_URL && !isLoopback(new URL(SMTP_URL).hostname)) {
    found.push('SMTP_URL names an outside host, which OFFLINE=1 forbids');
  }
  for (const name of ['CATALOGUE_BUNDLE', 'PICTURE_PACK'] as const) {
    const path = settings[name];
    if (path && !existsSync(path)) found.push(`${name} names ${path}, which does not exist`);
  }
  return found;
}

function refuse(problems: string[]): never {
  throw new OperatorError(['The settings need changing:', ...problems].join('\n  - '));
}

export function readSettings(
  env: NodeJS.ProcessEnv,
  { projectRoot, lan = false }: { projectRoot: string; lan?: boolean },
): Settings {
  const mode = env.NODE_ENV === 'production' ? 'production' : 'local';
  const checked = (mode === 'production' ? productionEnvironment : environment).validate({
    ...env,
  });
  if (checked.error) refuse(checked.error.details.map(({ message }) => message));
  const given = checked.value;

  const sample = (path: string): string | undefined => {
    const beside = resolve(projectRoot, '../shared', path);
    return mode === 'local' && existsSync(beside) ? beside : undefined;
  };
  const settings: Settings = {
    ...given,
    mode,
    HOST: lan && !env.HOST ? '0.0.0.0' : given.HOST,
    DATA_DIR: resolve(given.DATA_DIR ?? resolve(projectRoot, 'data')),
    CATALOGUE_BUNDLE: given.CATALOGUE_BUNDLE ?? sample('catalogue/classics.json'),
    PICTURE_PACK: given.PICTURE_PACK ?? sample('pictures'),
    webRoot: resolve(projectRoot, 'apps/mobile/dist/web'),
  };
  const problems = conflicts(settings, lan);
  return problems.length > 0 ? refuse(problems) : settings;
}
