import { expect, test } from 'vitest';
import { day } from '../../platform/clock';
import { poemOf } from '../../testing';
import { serve } from '../../testing/serve';

const bundle = Array.from({ length: 12 }, (_, n) =>
  poemOf(`Stair ${n}`, `step ${n}\nand rest`, { revid: 100 + n }),
);
const server = await serve({ classics: bundle });
const ids = await Promise.all(bundle.map(({ title }) => server.idOf(title)));

const open = async (reader, poemId) =>
  (await reader.recordRead({ body: { poemId, kind: 'read' } })).body;
const bodyFor = async (reader, id) => (await reader.getPoem({ params: { id } })).body.body;

async function countAllowed(reader, poemIds) {
  const decisions = await Promise.all(poemIds.map((id) => open(reader, id)));
  return decisions.filter(({ allowed }) => allowed).length;
}

test('a free reader opens three poems, is refused a fourth, and may reopen the first', async () => {
  const reader = await server.register();
  for (const [n, remaining] of [2, 1, 0].entries()) {
    expect(await open(reader, ids[n])).toMatchObject({
      allowed: true,
      remaining,
      poem: { body: bundle[n].text },
    });
  }
  const fourth = await open(reader, ids[3]);
  expect(fourth).toMatchObject({ allowed: false, remaining: 0, card: { title: 'Stair 3' } });
  expect(fourth.poem).toBeUndefined();
  expect(await open(reader, ids[0])).toMatchObject({
    allowed: true,
    remaining: 0,
    poem: { body: bundle[0].text },
  });
  expect((await reader.getMe()).body.readsRemaining).toBe(0);
});

test('a classic names its source', async () => {
  expect((await open(await server.register(), ids[1])).poem).toMatchObject({
    kind: 'classic',
    sourceTitle: bundle[1].sourceTitle,
    sourceUrl: bundle[1].sourceUrl,
    sourceRevision: 101,
  });
});

test('twelve parallel opens grant exactly three', async () => {
  for (let round = 0; round < 10; round++)
    expect(await countAllowed(await server.register(), ids)).toBe(3);
});

test('twelve parallel opens of one poem are all granted, and spend one read', async () => {
  const reader = await server.register();
  expect(await countAllowed(reader, Array(12).fill(ids[0]))).toBe(12);
  expect((await reader.getMe()).body.readsRemaining).toBe(2);
});

test('looking a poem up never spends a read, and shows only text that is already open', async () => {
  const reader = await server.register();
  expect(await bodyFor(reader, ids[0])).toBeNull();
  expect((await reader.getMe()).body.readsRemaining).toBe(3);
  await open(reader, ids[0]);
  expect(await bodyFor(reader, ids[0])).toBe(bundle[0].text);
  expect(await bodyFor(server.guest, ids[0])).toBeNull();
});

test("one's own poems are free, also with no reads left", async () => {
  const poet = await server.register();
  const { id } = await poet.publish();
  expect(await open(poet, id)).toMatchObject({ allowed: true, remaining: 3 });
  await countAllowed(poet, ids);
  expect(await open(poet, id)).toMatchObject({
    allowed: true,
    poem: { isOwn: true, canListen: true },
  });
});

test('a read stays spent when its poem goes', async () => {
  const [poet, reader] = [await server.register(), await server.register()];
  const { id } = await poet.publish();
  await open(reader, id);
  await server.services.db.deleteFrom('poems').where('id', '=', id).execute();
  expect(await countAllowed(reader, ids)).toBe(2);
});

test('a plan lifts the limit at once, and the limit returns when it ends', async () => {
  const reader = await server.register();
  const listen = async () =>
    (await reader.recordRead({ body: { poemId: ids[0], kind: 'listen' } })).body;
  await countAllowed(reader, ids);
  expect((await listen()).allowed).toBe(false);

  await server.grant(reader.email, 'reader', 1);
  expect(await countAllowed(reader, ids)).toBe(12);
  expect(await listen()).toMatchObject({ allowed: true, remaining: null });

  await server.grant(reader.email, 'reader', 0);
  expect((await listen()).allowed).toBe(false);
  server.clock.advance(day);
  expect(await countAllowed(reader, ids)).toBe(3);
});

test("reads return at the account's own midnight, on a 25-hour day too", async () => {
  server.clock.set('2024-04-07T00:05+11:00');
  const reader = await server.register({ timeZone: 'Australia/Canberra' });
  expect(await countAllowed(reader, ids.slice(0, 3))).toBe(3);

  server.clock.set('2024-04-07T23:55+10:00');
  expect(await open(reader, ids[3])).toMatchObject({
    allowed: false,
    resetsAt: '2024-04-07T14:00:00.000Z',
  });

  server.clock.set('2024-04-08T00:00+10:00');
  expect(await bodyFor(reader, ids[0])).toBeNull();
  expect(await open(reader, ids[3])).toMatchObject({ allowed: true, remaining: 2 });
});

test('switching between Pago Pago, Berlin and Kiritimati gives three reads, not nine', async () => {
  server.clock.set('2031-05-01T10:30Z');
  const reader = await server.register({ timeZone: 'Pacific/Pago_Pago' });
  let allowed = 0;
  for (const [n, timeZone] of [
    'Pacific/Pago_Pago',
    'Europe/Berlin',
    'Pacific/Kiritimati',
  ].entries()) {
    expect((await reader.updateMe({ body: { timeZone } })).body).toMatchObject({
      timeZone,
      readsResetAt: '2031-05-01T11:00:00.000Z',
    });
    allowed += await countAllowed(reader, ids.slice(n * 3, n * 3 + 3));
  }
  expect(allowed).toBe(3);
});
