import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { endpoints } from '@caesura/contract/schemas';
import { afterAll, describe, expect, test } from 'vitest';
import { serve } from '../../testing/serve';

const webRoot = await mkdtemp(join(tmpdir(), 'caesura-web-'));
afterAll(() => rm(webRoot, { recursive: true }));
const server = await serve({ webRoot });
const account = await server.register();

async function send(method, path, body, headers) {
  const response = await fetch(server.url + path.replace('{id}', randomUUID()), {
    method,
    body,
    duplex: 'half',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${account.tokens.accessToken}`,
      ...headers,
    },
  });
  return { status: response.status, ...(await response.json()).error };
}

const taking = (part) => Object.values(endpoints).filter((endpoint) => endpoint[part]);
const huge = JSON.stringify({ body: 'a'.repeat(3_000_000) });

describe.each(taking('body'))('$method $path', ({ method, path }) => {
  test.each([
    ['malformed JSON', () => '{"title": ', 400, 'malformed_json'],
    ['no body', () => undefined, 400, 'malformed_json'],
    [
      'bytes that are not UTF-8',
      () => Buffer.from('{"title": "café"}', 'latin1'),
      400,
      'malformed_json',
    ],
    ['JSON that is no object', () => 'null', 400, 'invalid_request'],
    [
      'deep nesting',
      () => `{"moods": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      400,
      'invalid_request',
    ],
    ['an oversized body', () => huge, 413, 'body_too_large'],
    [
      'an oversized body of unstated length',
      () => new Blob([huge]).stream(),
      413,
      'body_too_large',
    ],
  ])('refuses %s', async (_, body, status, code) => {
    expect(await send(method, path, body())).toMatchObject({ status, code });
  });

  test('refuses a form', async () => {
    const reply = await send(method, path, 'a=b', {
      'content-type': 'application/x-www-form-urlencoded',
    });
    expect(reply).toMatchObject({
      status: 415,
      message: expect.stringContaining('application/json'),
    });
  });
});

test.each(taking('params'))('$method $path refuses a bad id', async ({ method, path, body }) => {
  for (const bad of ['42%00', '%E0%A4%A', '..%2F..%2Fsecret-key', "'%20or%201=1"]) {
    const reply = await send(method, path.replace(/\{\w+\}/g, bad), body && '{}');
    expect(reply).toMatchObject({
      status: 400,
      code: 'invalid_request',
      field: /\{(\w+)\}/.exec(path)[1],
    });
  }
});

test.each([
  ['POST', '/poems', { body: 'a\0b' }, 'body', /NUL/],
  ['POST', '/poems', { title: 'half \ud83c' }, 'title', /surrogate/],
  ['POST', '/poems', { title: 7 }, 'title', /must be a string/],
  ['POST', '/poems', { moods: ['love', 'joy', 'hope', 'home'] }, 'moods', /3 items/],
  ['POST', '/poems', { language: 'english' }, 'language', /ISO 639/],
  ['POST', '/poems', { id: '00000000-0000-5000-8000-000000000000' }, 'id', /GUID/],
  ['POST', '/poems', { authorId: 'me' }, 'authorId', /not allowed/],
  ['PATCH', '/poems/{id}', { revision: 1e12 }, 'revision', /less than/],
  ['PATCH', '/me', { timeZone: 'Mars/Olympus' }, 'timeZone', /IANA/],
  ['PATCH', '/me', { readerTier: 'premium' }, 'readerTier', /not allowed/],
  ['PUT', '/me/poet', { penName: 'Ink\0', country: 'IE' }, 'penName', /NUL/],
  ['PUT', '/me/poet', { penName: 'Ink', country: 'ZZ' }, 'country', /ISO 3166/],
  ['POST', '/auth/login', { email: 'a\0@example.test', password: 'x' }, 'email', /NUL/],
  [
    'POST',
    '/auth/register',
    { email: 'a@example.test', password: 'short' },
    'password',
    /at least 8/,
  ],
  ['POST', '/read-events', { poemId: '7', kind: 'read' }, 'poemId', /UUID/],
  ['GET', '/poems?q=%00', undefined, 'q', /NUL/],
  ['GET', '/poems?mood=love&mood=joy', undefined, 'mood', /one of/],
  ['GET', '/poems?moods=love', undefined, 'moods', /not allowed/],
])('%s %s with %j names %s', async (method, path, body, field, message) => {
  expect(await send(method, path, JSON.stringify(body))).toEqual({
    status: 400,
    code: 'invalid_request',
    field,
    message: expect.stringMatching(message),
  });
});

test.each(['/poems?', '/poems?q=lamp&', '/me/poems?status=draft&'])(
  '%s refuses a bad cursor',
  async (path) => {
    for (const cursor of ['nonsense', '%00', btoa('9'.repeat(30)), btoa('7:1')]) {
      expect(await send('GET', `${path}cursor=${cursor}`)).toMatchObject({
        status: 400,
        code: 'invalid_cursor',
      });
    }
  },
);

test('unknown routes, methods and files are errors of the usual shape', async () => {
  for (const path of [
    '/nowhere',
    '/%E0%A4%A',
    '/%00.js',
    '/pictures/absent.webp',
    `/${'a'.repeat(5000)}.js`,
  ]) {
    expect(await send('GET', path)).toMatchObject({ status: 404, code: 'not_found' });
  }
  expect(await send('DELETE', '/catalogue')).toMatchObject({
    status: 405,
    code: 'method_not_allowed',
  });
});

test("the web app's routes get its page, and its scripts come compressed and cached", async () => {
  const script = `/static/entry-${'0'.repeat(32)}.js`;
  await mkdir(join(webRoot, 'static'));
  await writeFile(join(webRoot, 'index.html'), '<title>app</title>');
  await writeFile(join(webRoot, `${script}.br`), brotliCompressSync('run()'));

  const page = await fetch(`${server.url}/poem/anything`, { headers: { accept: 'text/html' } });
  expect([await page.text(), page.headers.get('cache-control')]).toEqual([
    '<title>app</title>',
    'max-age=0',
  ]);
  const served = await fetch(server.url + script, { headers: { 'accept-encoding': 'br' } });
  expect(await served.text()).toBe('run()');
  expect(served.headers.get('cache-control')).toContain('immutable');
});
