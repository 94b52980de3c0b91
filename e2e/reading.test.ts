import { brotliCompressSync } from 'node:zlib';
import { password } from '@caesura/server/testing';
import { expect, test } from 'vitest';
import { setUpSite } from './support/site';

const site = setUpSite();
const ferryLine = 'The ferry keeps one lamp alight';
const pathOf = async (title: string) => `/poem/${await site.server.idOf(title)}`;

test('a new reader meets the paywall at the fourth poem, and can reopen the first', async () => {
  const reader = await site.visit('/');
  await reader.follow('Create an account');
  await reader.signIn('new@example.test', password, 'Create account');
  await reader.sees('3 of 3 left');

  await reader.follow(/^United Kingdom/);
  for (const [title, line] of [
    ['The Ferry Lamp', ferryLine],
    ['Small Hours', 'The house lets out its seams.'],
    ['Moth Weather', 'a soft knock, and no name.'],
  ]) {
    await reader.open(title);
    await reader.sees(line);
    await reader.press('Back');
  }
  await reader.open('First Frost');
  await reader.sees(/Your free reads return at midnight/);
  await reader.sees('Reader Premium');
  await reader.sees('Poet Premium');
  expect(await reader.page.content()).not.toContain('ironed');

  await reader.press('Back');
  await reader.open('The Ferry Lamp');
  await reader.sees(ferryLine);
  await reader.press('Back');
  await reader.choose('tab', 'Home');
  await reader.sees('0 of 3 left');
});

test('a classic names Wikisource and its page, and leads to its poet', async () => {
  const reader = await site.visit(await pathOf('Orchard Ladder'), {
    as: await site.server.register(),
  });
  const source = reader.find('link', 'Source: Wikisource, “Test fixture/Orchard Ladder”');
  expect(await source.getAttribute('href')).toBe(
    'https://wikisource.org/wiki/Test_fixture/Orchard%20Ladder',
  );
  await reader.sees(/^Cover picture: .*CC0$/);
  await reader.follow('Test Poet');
  await reader.sees('United States · 1800–1870');
  await expect.poll(() => reader.titles()).toEqual(['Orchard Ladder']);
});

test('a guest looks around, signs in for a poem and comes back to it', async () => {
  const { email } = await site.server.register();
  const guest = await site.visit('/');
  await guest.press('Look around first');
  await guest.follow('Night');
  await guest.open('The Ferry Lamp');
  await guest.signIn(email, password);
  await guest.sees(ferryLine);
  await guest.page.goBack();
  await expect.poll(() => guest.titles()).toContain('Small Hours');
});

test('opening a poem is one request, and pointing at one is none', async () => {
  const reader = await site.visit('/mood/night', { as: await site.server.register() });
  for (const title of ['Small Hours', 'Moth Weather']) await reader.text(title).hover();
  await expect
    .poll(() => reader.calls)
    .toEqual(expect.arrayContaining(['GET /me', 'GET /catalogue']));
  reader.calls.length = 0;
  await reader.open('The Ferry Lamp');
  await reader.sees(ferryLine);
  expect(reader.calls).toEqual(['POST /read-events']);
});

test('markup in a title or a line stays text', async () => {
  const poet = await site.server.register();
  const title = '<img src=x onerror=alert(1)> {{name}} &amp;';
  await poet.publish({ title, body: '<b>bold</b> $t(common.back)' });
  const reader = await site.visit('/mood/freedom', { as: poet });
  await reader.open(title);
  await reader.find('heading', title).waitFor();
  await reader.sees('<b>bold</b> $t(common.back)');
  expect(await reader.page.locator('img[src="x"], b').count()).toBe(0);
  expect(await reader.page.title()).toBe(`${title} · Caesura`);
});

test('a wrong address says so', async () => {
  const reader = await site.visit('/poem/nothing', { as: await site.server.register() });
  await reader.sees('This poem is not here');
  await reader.page.goto('/no/such/page');
  await reader.sees('There is no such page');
});

test('a reading route loads at most 400 kB of brotli JavaScript', async ({ annotate }) => {
  const reader = await site.visit(await pathOf('The Ferry Lamp'), {
    as: await site.server.register(),
  });
  await reader.sees(ferryLine);
  const urls = await reader.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );

  let bytes = 0;
  for (const url of urls.filter((name) => name.endsWith('.js'))) {
    bytes += brotliCompressSync(await (await fetch(url)).arrayBuffer()).length;
  }
  await annotate(`${bytes} bytes`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(400_000);
});
