import { classics, poemOf } from '@caesura/server/testing';
import { expect, test } from 'vitest';
import { setUpSite } from './support/site';

const steps = Array.from({ length: 45 }, (_, n) =>
  poemOf(`Step ${n}`, `stone number ${n}`, { moods: ['faith'] }),
);
const site = setUpSite({ classics: [...classics, ...steps] });

test('a list ends at twenty until its page is turned, and the page outlives a reload', async () => {
  const guest = await site.visit('/mood/faith');
  const seen: string[] = [];
  for (const [page, length] of [20, 20, 5].entries()) {
    if (page > 0) await guest.press('Next page');
    await guest.sees(`Page ${page + 1}`);
    await expect
      .poll(async () => (await guest.titles()).filter((title) => !seen.includes(title)))
      .toHaveLength(length);
    seen.push(...(await guest.titles()));
  }
  expect(seen.toSorted()).toEqual(steps.map(({ title }) => title).toSorted());
  expect(await guest.find('button', 'Next page').count()).toBe(0);

  await guest.page.reload();
  await expect.poll(() => guest.titles()).toEqual(seen.slice(40));
  await guest.press('Previous page');
  await expect.poll(() => guest.titles()).toEqual(seen.slice(20, 40));
});

test('Previous and Next cross pages, outlive a reload, and spend no read ahead', async () => {
  const { listPoems } = site.server.guest;
  const first = (await listPoems({ query: { mood: 'faith' } })).body;
  const second = (await listPoems({ query: { mood: 'faith', cursor: first.nextCursor! } })).body;
  const account = await site.server.register();

  const reader = await site.visit('/mood/faith', { as: account });
  await reader.open(first.items[19].title);
  await reader.follow('Next');
  await reader.find('heading', second.items[0].title).waitFor();
  await reader.page.reload();
  await reader.follow('Previous');
  await reader.find('heading', first.items[19].title).waitFor();
  expect((await account.getMe()).body.readsRemaining).toBe(1);
});

test('a list is where it was left, after a poem', async () => {
  const reader = await site.visit('/mood/faith', { as: await site.server.register() });
  const last = reader.cards.nth(19);
  await last.scrollIntoViewIfNeeded();
  const place = await last.boundingBox();
  await last.click();
  await reader.sees(/^stone number/);
  await reader.press('Back');
  await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('filters narrow a list, and an empty one offers a way back', async () => {
  const guest = await site.visit('/mood/hope');
  await guest.press('Language');
  await guest.choose('radio', 'German');
  await expect.poll(() => guest.titles()).toEqual(['Die Straße im Schnee']);
  await guest.choose('radio', 'Contemporary');
  await guest.sees('No poems here yet');
  await guest.press('Clear the filters');
  await expect.poll(() => guest.titles()).toHaveLength(2);
});

test('the seasonal card leads to its collection', async () => {
  const reader = await site.visit('/', { as: await site.server.register() });
  await reader.follow(/^Advent, Christmas, Winter/);
  const seasonal = classics.filter(({ season }) => season).map(({ title }) => title);
  await expect.poll(async () => (await reader.titles()).toSorted()).toEqual(seasonal.toSorted());
});

test.each(['/mood/night', '/seasonal', '/you'])(
  'the tabs lead to their first screens from a link to %s',
  async (path) => {
    const reader = await site.visit(path, { as: await site.server.register() });
    await reader.choose('tab', 'Browse');
    await reader.find('heading', 'By language').waitFor();
    await reader.choose('tab', 'Home');
    await reader.choose('tab', 'Home');
    await reader.find('heading', 'Caesura').waitFor();
  },
);

test('search finds a title, a poet or a line, whatever the accents and case', async () => {
  const reader = await site.visit('/browse', { as: await site.server.register() });
  await reader.follow('Search');
  const search = (words: string) => reader.page.getByRole('searchbox').fill(words);

  await search('no such & words?');
  await reader.sees('Nothing found');
  for (const [words, title] of [
    ['FENETRE', 'Fenêtre d’été'],
    ['unbekannt', 'Die Straße im Schnee'],
    ['月亮', '渡口'],
    ['coin by coin', 'The Ferry Lamp'],
  ]) {
    await search(words);
    await expect.poll(() => reader.titles()).toEqual([title]);
  }
  await reader.open('The Ferry Lamp');
  await reader.sees('for no one on the stair;');
  await reader.page.goBack();
  expect(await reader.page.getByRole('searchbox').inputValue()).toBe('coin by coin');
});

test('offline, a banner shows, and a list loads when the network is back', async () => {
  const guest = await site.visit('/mood/hope');
  await guest.sees('Orchard Ladder');
  await guest.page.context().setOffline(true);
  await guest.sees('You are offline');
  await guest.choose('radio', 'Classic');
  await guest.sees('This could not be loaded');
  await guest.page.context().setOffline(false);
  await guest.sees('Orchard Ladder');
});

test('after a screen breaks, the app can start over', async () => {
  const guest = await site.visit('/mood/hope');
  await guest.sees('Orchard Ladder');
  await guest.page.route('**/poems?*', (route) => route.fulfill({ json: { items: [null] } }));
  await guest.page.reload();
  await guest.sees('Something went wrong');
  await guest.page.unrouteAll();
  await guest.press('Try again');
  await guest.sees('Look around first');
});
