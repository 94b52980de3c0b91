import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MPEGDecoder } from 'mpg123-decoder';
import { expect, onTestFinished, test } from 'vitest';
import { minute } from '../../platform/clock';
import { startTestServer } from '../../testing';
import { serve } from '../../testing/serve';

const server = await serve();
const mediaPath = (...parts) => join(server.storage.env.DATA_DIR, 'media', ...parts);

async function settledAudio(listener, id) {
  const audio = async () => (await listener.getAudio({ params: { id } })).body;
  await expect.poll(async () => (await audio()).status).not.toBe('pending');
  return audio();
}

async function heard(poet, poem) {
  const audio = await settledAudio(poet, (await poet.publish(poem)).id);
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(
    new Uint8Array(await (await fetch(audio.url)).arrayBuffer()),
  );
  const between = (start, end) => channelData[0].subarray(start * sampleRate, end * sampleRate);
  return {
    lines: audio.lines,
    seconds: channelData[0].length / sampleRate,
    loudness: (start, end) =>
      between(start, end).reduce((peak, sample) => Math.max(peak, sample), 0),
  };
}

test('publishing alone makes the audio, in the folder of its poet', async () => {
  const poet = await server.register();
  const { id, ttsStatus } = await poet.publish();
  expect(ttsStatus).toBe('pending');
  await expect
    .poll(async () => (await poet.getPoem({ params: { id } })).body.ttsStatus)
    .toBe('ready');
  expect(await readdir(mediaPath('users', poet.id, 'poems', id, 'speech'))).toEqual([
    expect.stringMatching(/\.mp3$/),
  ]);
});

test('the MP3 sounds during each line, breathes after it, and rests between stanzas', async () => {
  const { lines, seconds, loudness } = await heard(await server.register(), {
    body: 'I kept\nthe key\n\nyou left',
  });
  const [kept, key, left] = lines;
  expect(key.start - kept.end).toBeCloseTo(0.25);
  expect(left.start - key.end).toBeCloseTo(0.85);
  for (const { start, end } of lines) expect(loudness(start, end)).toBeGreaterThan(0.1);
  expect(loudness(key.end + 0.15, left.start - 0.05)).toBeLessThan(0.01);
  expect(seconds).toBeGreaterThan(left.end);
});

test("the voice is that of the poem's language", async () => {
  const poet = await server.register();
  const lengths = [];
  for (const language of ['en', 'de', 'fr', 'es', 'it', 'pl', 'ru', 'sv', 'da', 'zh']) {
    lengths.push((await heard(poet, { body: '777', language })).lines[0].end);
  }
  expect(new Set(lengths).size).toBe(10);
});

test.each([
  ['ja', '雪山'],
  ['zh', '小船'],
  ['en', '<speak> [[moth]] & \u0001lamp'],
])('in %s, %j is spoken and not skipped', async (language, body) => {
  const [{ start, end }] = (await heard(await server.register(), { body, language })).lines;
  expect(end - start).toBeGreaterThan(0.4);
});

test('a row of stars is a pause', async () => {
  const { lines } = await heard(await server.register(), { body: 'dusk\n* * *\ndawn' });
  expect(lines[1].end).toBe(lines[1].start);
});

test('a language without a voice fails, and borrows no other', async () => {
  const poet = await server.register();
  const { id } = await poet.publish({ language: 'zu' });
  expect(await settledAudio(poet, id)).toEqual({ status: 'failed', url: null, lines: [] });
});

test('the signed address serves ranges for 15 minutes, and opens no other file', async () => {
  const reader = await server.register({ plan: 'reader' });
  const id = await server.idOf('Small Hours');
  const { url } = await settledAudio(reader, id);
  expect(await readdir(mediaPath('classics', id, 'speech'))).toHaveLength(1);

  const whole = Buffer.from(await (await fetch(url)).arrayBuffer());
  const part = await fetch(url, { headers: { range: 'bytes=100-199' } });
  expect([part.status, part.headers.get('content-type')]).toEqual([206, 'audio/mpeg']);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(100, 200));
  const beyond = await fetch(url, { headers: { range: `bytes=${whole.length}-` } });
  expect([beyond.status, (await beyond.json()).error.code]).toEqual([416, 'range_not_satisfiable']);

  const otherKey = Buffer.from('../secret-key').toString('base64url');
  expect((await fetch(url.replace(/media\/[^.]+/, `media/${otherKey}`))).status).toBe(403);
  expect((await fetch(url.replace(/\.(\d{13})\./, '.9$1.'))).status).toBe(403);
  server.clock.advance(14 * minute);
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  server.clock.advance(minute);
  expect((await (await fetch(url)).json()).error.code).toBe('link_expired');
});

test('new words get new audio and the old file goes; a new title does not', async () => {
  const poet = await server.register();
  const { id } = await poet.publish({ body: 'one' });
  const edit = (body) => poet.updatePoem({ params: { id }, body });
  await settledAudio(poet, id);
  expect((await edit({ title: 'Renamed' })).body.ttsStatus).toBe('ready');
  await edit({ body: 'one\ntwo' });
  await edit({ body: 'one\ntwo\nthree' });
  expect((await settledAudio(poet, id)).lines).toHaveLength(3);
  expect(await readdir(mediaPath('users', poet.id, 'poems', id, 'speech'))).toHaveLength(1);
});

test('audio whose file is lost is made again', async () => {
  const poet = await server.register();
  const { id } = await poet.publish();
  await settledAudio(poet, id);
  await rm(mediaPath('users', poet.id), { recursive: true });
  expect((await fetch((await settledAudio(poet, id)).url)).status).toBe(200);
});

test('a job that keeps failing is retried three times, then marked failed', async () => {
  const poet = await server.register();
  const inTheWay = mediaPath('users', poet.id);
  await mkdir(dirname(inTheWay), { recursive: true });
  await writeFile(inTheWay, '');
  const { id } = await poet.publish();
  expect((await settledAudio(poet, id)).status).toBe('failed');
  const attempts = () => server.logLines.map((line) => JSON.parse(line).attempt).filter(Boolean);
  await expect.poll(attempts).toEqual([1, 2, 3, 4]);
});

test('audio is made even if its job was lost', async () => {
  const api = await startTestServer({ roles: ['api'], classics: null });
  api.services.jobs.request = () => {};
  const { id } = await (await api.register()).publish();
  await api.halt();

  const next = await startTestServer({ storage: api.storage, classics: null });
  onTestFinished(() => next.stop());
  await expect
    .poll(async () => (await next.guest.getPoem({ params: { id } })).body.ttsStatus)
    .toBe('ready');
});
