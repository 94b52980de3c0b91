import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, sees, tap, type } from '@/testing/app';
import { dropConnection } from '@/testing/network';
import { classicOf, startStandIn } from '@/testing/stand-in';

test('a fourth poem shows the paywall, and the first can be read again', async () => {
  startStandIn();
  await openApp('/');
  await sees('3 of 3 left');
  await tap('link', 'Night');
  await tap('link', /The Gate/);
  await sees('and plays it for the wind.');
  await tap('link', 'Next');
  await sees('One star has fallen down the well.');
  await tap('link', 'Next');
  await sees('The barn breathes out its hay.');
  await tap('link', 'Next');

  await sees('That is 3 poems today');
  for (const text of [
    'The Lane',
    /Your free reads return/,
    'Reader Premium',
    'Poet Premium',
    'Plans are not on sale yet.',
  ])
    await sees(text);
  expect(screen.queryByTestId('verse')).toBeNull();

  await tap('button', 'Back');
  await tap('link', /The Gate/);
  await sees('and plays it for the wind.');
  await tap('button', 'Back');
  await tap('button', 'Back');
  await sees('0 of 3 left');
});

test('a classic names Wikisource and its page, and leads there', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  startStandIn();
  await openApp('/poem/gate');
  await tap('link', 'Source: Wikisource, “Test fixture/The Gate”');
  expect(openURL).toHaveBeenCalledWith('https://wikisource.org/wiki/Test_fixture/gate');
});

test('opening is one request, which neither the next day nor a new connection repeats', async () => {
  const server = startStandIn();
  await openApp('/mood/night');
  await screen.findByText('The Gate');
  const before = server.log.length;
  await tap('link', /The Gate/);
  await screen.findByRole('link', { name: 'Next' });
  expect(server.log.slice(before).map(({ name }) => name)).toEqual(['recordRead']);

  await act(async () => {
    focusManager.setFocused(false);
    onlineManager.setOnline(false);
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
  });
  await sees('You are offline');
  await act(async () => {
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(1000);
  });
  expect(server.sent('recordRead')).toHaveLength(1);
});

test('a guest signs in and comes back to the poem, in its list', async () => {
  const server = startStandIn();
  await openApp('/mood/night', null);
  await tap('link', /The Well/);
  await sees(/Sign in to read this poem/);
  expect(server.sent('recordRead')).toEqual([]);
  await type('Email', 'reader@example.test');
  await type('Password', 'a long quiet river');
  await tap('button', 'Sign in');
  await sees('One star has fallen down the well.');
  await tap('link', 'Previous');
  await sees('and plays it for the wind.');
});

test('Previous and Next cross the edge of a page and open only what is asked for', async () => {
  const server = startStandIn(
    Array.from({ length: 22 }, (_, n) => classicOf(`p${n}`, `Step ${n}`, `stone ${n}`)),
  );
  await openApp('/poem/p20?mood=night&page=2');
  await tap('link', 'Previous');
  await sees('stone 19');
  await tap('link', 'Next');
  await sees('stone 20');
  expect(server.sent('recordRead').map(({ input }) => input.body.poemId)).toEqual([
    'p20',
    'p19',
    'p20',
  ]);
});

test('a poem that failed to open can be tried again', async () => {
  const { handlers } = startStandIn();
  const { recordRead } = handlers;
  handlers.recordRead = dropConnection;
  await openApp('/poem/well');
  await sees(/cannot be reached/);
  handlers.recordRead = recordRead;
  await tap('button', 'Try again');
  await sees('One star has fallen down the well.');
});

test('a withdrawn poem says so', async () => {
  startStandIn();
  await openApp('/poem/gone');
  await sees('This poem is not here');
});
