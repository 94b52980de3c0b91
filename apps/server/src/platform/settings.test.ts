import { expect, test } from 'vitest';
import { readSettings } from './settings';

const projectRoot = '/nowhere/project';
const read = (env, lan) => readSettings(env, { projectRoot, lan });

test('local mode needs no setting, and listens on loopback', () => {
  expect(read({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    mode: 'local',
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: '/nowhere/project/data',
    RATE_LIMITS: 'on',
    CATALOGUE_BUNDLE: undefined,
  });
});

test('local mode leaves loopback only with --lan', () => {
  expect(() => read({ HOST: '0.0.0.0' })).toThrow(/HOST must be a loopback address.*--lan/);
  expect(() => read({ HOST: '127.0.0.1.example.test' })).toThrow(/loopback/);
  expect(read({}, true).HOST).toBe('0.0.0.0');
});

test('production names every missing setting at once', () => {
  expect(() => read({ NODE_ENV: 'production' })).toThrow(
    /PUBLIC_URL must be set[^]*DATA_DIR[^]*DATABASE_URL[^]*REDIS_URL[^]*SMTP_URL[^]*MAIL_FROM[^]*SECRET_KEY/,
  );
});

test.each([
  [{ PORT: 'eighty' }, /PORT must be a number/],
  [{ OFFLINE: 'maybe' }, /OFFLINE must be 1 or 0/],
  [{ RATE_LIMITS: 'no' }, /RATE_LIMITS must be one of/],
  [
    { CATALOGUE_BUNDLE: '/nowhere.json' },
    /CATALOGUE_BUNDLE names \/nowhere.json, which does not exist/,
  ],
  [{ OFFLINE: '1', SMTP_URL: 'smtp://mail.example.test' }, /OFFLINE=1 forbids/],
  [
    { DATABASE_URL: 'mysql://me:hunter2@db/x', SECRET_KEY: 'hunter2' },
    /^(?![^]*hunter2)[^]*postgres:[^]*32 characters/,
  ],
])('%j is refused with its cause, and no secret', (env, message) => {
  expect(() => read(env)).toThrow(message);
});
