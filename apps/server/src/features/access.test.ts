import { randomUUID } from 'node:crypto';
import { endpoints } from '@caesura/contract/schemas';
import { describe, expect, test, vi } from 'vitest';
import { classics, password } from '../testing';
import { serve } from '../testing/serve';

// Every route against every kind of caller. The routes come from the contract, so a new one fails
// here until it has a row.

const marker = 'quillwort';
const server = await serve();
const [owner, other, free, premium] = [
  await server.register(),
  await server.register(),
  await server.register(),
  await server.register({ plan: 'poet' }),
];
const callers = { guest: server.guest, free, premium, owner, other };

const poem = await owner.publish({ body: `the ${marker} sleeps\nunder the ice` });
const { body: draft } = await owner.createPoem({
  body: { body: `${marker} again`, language: 'en' },
});
await other.publish();
// `free` has spent the day's reads on other poems. `other` is a free poet with reads left.
for (const { title } of classics.slice(0, 3)) {
  await free.recordRead({ body: { poemId: await server.idOf(title), kind: 'read' } });
}
const audioOf = async ({ id }) => (await owner.getAudio({ params: { id } })).body;
await vi.waitUntil(async () => (await audioOf(poem)).status === 'ready', 60_000);
const [ticket, file] = (await audioOf(poem)).url.split('/').slice(-2);

const newAddress = () => `${randomUUID()}@example.test`;
async function proof(email) {
  await server.guest.sendCode({ body: { email } });
  return { email, code: server.mailbox.codeFor(email) };
}
const withRefreshToken = async () => ({
  body: { refreshToken: (await server.register()).tokens.refreshToken },
});
const on =
  ({ id }, body) =>
  () => ({ params: { id }, body });
const event =
  ({ id }, kind) =>
  () => ({ body: { poemId: id, kind } });
const none = () => ({});
const all = (status) => Array(5).fill(status);
const signedIn = (status) => [401, status, status, status, status];

// "text" is a 200 that carries the poem's text, and no other reply may. "no" is `allowed: false`.
// prettier-ignore
const table = {
  //                                          guest free  premium owner   other
  getPoem:      { published: [on(poem),       [200, 200,  'text', 'text', 200]],
                  draft:     [on(draft),      [404, 404,  404,    'text', 404]] },
  recordRead:   { read:      [event(poem, 'read'),    [401, 'no', 'text', 'text', 'text']],
                  listen:    [event(poem, 'listen'),  [401, 'no', 200,    200,    'no']],
                  draft:     [event(draft, 'read'),   [401, 404,  404,    'text', 404]] },
  getAudio:     { published: [on(poem),       [401, 403,  200,    200,    403]],
                  draft:     [on(draft),      [401, 404,  404,    200,    404]] },
  updatePoem:   { published: [on(poem, {}),   [401, 403,  403,    'text', 403]],
                  draft:     [on(draft, {}),  [401, 404,  404,    'text', 404]],
                  classic:   [on({ id: await server.idOf(classics[0].title) }, { title: 'Mine' }), signedIn(403)] },
  listOwnPoems: { drafts:    [() => ({ query: { status: 'draft' } }), [401, 200, 200, 'text', 200]] },
  createPoem:   { new:       [() => ({ body: { title: 'New' } }), signedIn(201)],
                  'taken id': [() => ({ body: { id: poem.id, title: 'Mine' } }), [401, 400, 400, 'text', 400]] },
  savePoet:     { own:       [() => ({ body: { penName: 'House Poet', country: 'IE' } }), signedIn(200)] },
  getMe:        { own:       [none, signedIn(200)] },
  updateMe:     { own:       [() => ({ body: { displayLanguage: 'sv' } }), signedIn(200)] },
  setPassword:  { 'has one': [() => ({ body: { password } }), signedIn(409)] },
  getHealth:    { any:       [none, all(200)] },
  getOpenApi:   { any:       [none, all(200)] },
  getCatalogue: { any:       [none, all(200)] },
  getPoet:      { any:       [on(poem.poet), all(200)] },
  listPoems:    { browse:    [() => ({ query: { poetId: poem.poet.id } }), all(200)],
                  search:    [() => ({ query: { q: marker } }), all(200)] },
  getPicture:   { any:       [() => ({ params: { file: poem.picture.url.split('/').at(-1) } }), all(200)] },
  getMedia:     { signed:    [() => ({ params: { ticket, file } }), all(200)],
                  unsigned:  [() => ({ params: { ticket: ticket.split('.')[0], file } }), all(403)] },
  register:     { new:       [() => ({ body: { email: newAddress(), password } }), all(201)] },
  logIn:        { known:     [() => ({ body: { email: other.email, password } }), all(200)] },
  sendCode:     { any:       [() => ({ body: { email: newAddress() } }), all(204)] },
  verifyCode:   { mailed:    [async () => ({ body: await proof(newAddress()) }), all(200)] },
  resetPassword: { mailed:   [async () => ({ body: { ...(await proof((await server.register()).email)), password } }), all(200)] },
  refresh:      { live:      [withRefreshToken, all(200)] },
  logOut:       { live:      [withRefreshToken, all(204)] },
};

function outcomeOf({ status, text, body }) {
  if (text.includes(marker)) return 'text';
  return body?.allowed === false ? 'no' : status;
}

describe.each(Object.entries(endpoints))('%s', (name, { method, path }) => {
  test(`${method} ${path} has a row`, () => expect(table).toHaveProperty(name));

  test.each(Object.entries(table[name] ?? {}))('%s', async (_, [inputFor, expected]) => {
    const outcomes = [];
    for (const caller of Object.values(callers)) {
      const reply = await caller[name](await inputFor());
      outcomes.push(outcomeOf(reply));
      if (caller !== owner) expect(reply.text).not.toContain(owner.email);
    }
    expect(outcomes).toEqual(expected);
  });
});
