import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, sees, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { classicOf, startStandIn } from '@/testing/stand-in';

async function listenTo(status: 'ready' | 'failed') {
  const server = startStandIn([
    classicOf('tor', 'Das Tor', 'eins\nzwei\n\ndrei', { language: 'de', canListen: true }),
  ]);
  server.handlers.getAudio = () => ({
    status,
    url: status === 'ready' ? `http://caesura.test/${server.sent('getAudio').length}.mp3` : null,
    lines: [],
  });
  await openApp('/poem/tor');
  await tap('button', 'Listen');
  return server;
}

async function playUntil(currentTime: number) {
  await listenTo('ready');
  await screen.findByRole('button', { name: 'Pause' });
  const [player] = phone.players;
  act(() => player.report({ currentTime }));
  return player;
}

const letPass = (minutes: number) => jest.setSystemTime(Date.now() + minutes * 60_000);

test("a free reader gets the paywall for another's poem, and no audio is asked for", async () => {
  const server = startStandIn();
  await openApp('/poem/gate');
  await tap('button', 'Listen');
  await sees('Listen with Premium');
  expect(server.sent('getAudio')).toEqual([]);
});

test('the bar seeks, and leaving the poem ends the sound', async () => {
  const player = await playUntil(3);
  await act(async () => fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 12));
  expect(player.status).toMatchObject({ currentTime: 12, playing: true });
  await tap('link', 'Anonymous');
  await waitFor(() => expect(player.isReleased).toBe(true));
});

test('after a long pause it plays on from the same place, at a fresh address', async () => {
  const player = await playUntil(20);
  await tap('button', 'Pause');
  letPass(16);
  await tap('button', 'Play');
  await screen.findByRole('button', { name: 'Pause' });
  expect(player).toMatchObject({
    source: 'http://caesura.test/2.mp3',
    status: { currentTime: 20 },
  });
});

test('an address that fails while playing is renewed once, and then it says so', async () => {
  const player = await playUntil(20);
  letPass(15);
  await act(async () => player.report({ playing: false, error: 'Forbidden' }));
  expect(player).toMatchObject({
    source: 'http://caesura.test/2.mp3',
    status: { currentTime: 20, playing: true },
  });
  await act(async () => player.report({ playing: false, error: 'Unreadable' }));
  await sees('The audio could not be played.');
});

test("without a recording, the device's voice of that language reads line by line", async () => {
  phone.voices = [
    { identifier: 'english', language: 'en-GB' },
    { identifier: 'german', language: 'de_DE' },
  ];
  await listenTo('failed');
  await sees('Read by this device’s voice');
  act(() => phone.spoken[0].onDone());
  await tap('button', 'Pause');
  // Some engines report a line that was cut off as done.
  act(() => phone.spoken[1].onDone());
  await tap('button', 'Play');
  act(() => phone.spoken[2].onDone());
  act(() => phone.spoken[3].onDone());

  expect(phone.spoken.map(({ text, voice }) => `${voice} ${text}`)).toEqual([
    'german eins',
    'german zwei',
    'german zwei',
    'german drei',
  ]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a voice of another language is never used', async () => {
  phone.voices = [{ identifier: 'english', language: 'en-GB' }];
  await listenTo('failed');
  await sees(/no voice for German/);
  expect(phone.spoken).toEqual([]);
});
