import { expect, test } from 'vitest';
import { setUpSite } from './support/site';

const site = setUpSite({ classics: null, pictures: false });

test('without classics or pictures the app says so, and published poems still have cards', async () => {
  const poet = await site.server.register();
  await poet.publish({ title: 'Tide Table', moods: ['freedom'] });
  const reader = await site.visit('/', { as: await site.server.register() });
  await reader.sees('No classics are loaded');

  await reader.follow('Night');
  await reader.sees('No poems here yet');
  await reader.press('Back');
  await reader.follow('Freedom');
  await reader.sees('Tide Table');
  expect(await reader.cards.locator('svg').count()).toBe(1);
});
