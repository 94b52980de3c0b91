import { poemOf } from '@caesura/server/testing';
import { expect, test } from 'vitest';
import { setUpSite } from './support/site';

const longPoem = Array.from(
  { length: 40 },
  (_, n) => `wave number ${n} comes in and lies down`,
).join('\n');
const site = setUpSite({ classics: [poemOf('Counting', longPoem), poemOf('Hush', 'hush')] });

async function listen(title: string, plan?: 'reader') {
  const reader = await site.visit('/mood/night', { as: await site.server.register({ plan }) });
  await reader.open(title);
  await reader.press('Listen');
  return reader;
}

test("a free reader gets the paywall for another's poem", async () => {
  const reader = await listen('Hush');
  await reader.sees('Listen with Premium');
  expect(await reader.sound()).toBeNull();
});

test('a classic plays to its end, stops, and can be played again', async () => {
  const reader = await listen('Hush', 'reader');
  await expect
    .poll(() => reader.sound())
    .toSatisfy((sound) => sound?.paused && sound.currentTime > 0);
  const replayed = reader.page.evaluate(
    `new Promise((resolve) => sounds[0].addEventListener('play', () => resolve(sounds[0].ended)))`,
  );
  await reader.press('Play');
  expect(await replayed).toBe(false);
});

test('the sound stops on leaving the poem, and stays off on coming back', async () => {
  const reader = await listen('Counting', 'reader');
  await expect.poll(async () => (await reader.sound())?.currentTime).toBeGreaterThan(0);
  await reader.follow('Anonymous');
  await expect.poll(async () => (await reader.sound())?.paused).toBe(true);
  await reader.find('heading', 'Anonymous').waitFor();
  await reader.press('Back');
  await reader.find('button', 'Listen').waitFor();
  expect((await reader.sound())?.paused).toBe(true);
});

test('paused at 0:20 for sixteen minutes, it goes on from there at a fresh address', async () => {
  const reader = await listen('Counting', 'reader');
  await expect.poll(async () => (await reader.sound())?.currentTime).toBeGreaterThan(0);
  await reader.press('Pause');
  await reader.find('slider', 'Position').fill('20');
  await expect.poll(() => reader.sound()).toMatchObject({ currentTime: 20, paused: true });
  await reader.sees('0:20');
  const stale = (await reader.sound())!.src;

  site.server.clock.advance(16 * 60_000);
  await reader.page.clock.setSystemTime(site.server.clock.now());
  expect((await fetch(stale)).status).toBe(403);
  await reader.press('Play');

  await expect.poll(() => reader.sound()).toSatisfy(({ src, paused }) => src !== stale && !paused);
  expect((await reader.sound())!.currentTime).toBeGreaterThanOrEqual(20);
  await expect.poll(async () => (await reader.sound())?.currentTime).toBeGreaterThan(20.5);
});
