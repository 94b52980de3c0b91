import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setSession } from '@/api/session';
import { openApp, sees, tap, type } from '@/testing/app';
import { dropConnection, refuse } from '@/testing/network';
import { phone } from '@/testing/phone';
import { startStandIn, tokensOf } from '@/testing/stand-in';

const body = '  salt\twind  \n\n\nhome\n';

let server: ReturnType<typeof startStandIn>;
const stored = () => [...server.poems.values()];

beforeEach(async () => {
  server = startStandIn([]);
  await openApp('/write', 'poet');
  await tap('link', 'New poem');
  await type('Title', 'Tide Table');
  await type('Poem', body);
});

async function saveDraft() {
  await tap('button', 'Save draft');
  await sees('Draft saved');
}

test('a draft is saved as typed, listed under Drafts, and hidden from the next account', async () => {
  await saveDraft();
  expect(stored()).toMatchObject([{ body, status: 'draft', language: 'en' }]);
  await tap('button', 'Back');
  await sees('Tide Table');

  await act(() => setSession(tokensOf('reader')));
  expect(screen.queryByText('Tide Table')).toBeNull();
  await sees('No drafts');
});

test('publishing asks for a mood and a pen name, and Listen then plays the poem', async () => {
  await tap('button', 'Publish');
  await sees('To publish, add a mood.');
  await tap('button', 'Add a mood');
  await tap('checkbox', 'Hope');
  await tap('button', 'Done');
  await tap('button', 'Publish');
  await type('Pen name', 'House Poet');
  await tap('button', 'Save and publish');
  await sees('Published by House Poet');
  expect(server.sent('savePoet')[0].input.body).toEqual({ penName: 'House Poet', country: 'IE' });
  expect(stored()).toMatchObject([{ body, status: 'published', moods: ['hope'] }]);
  expect([server.sent('getAudio'), phone.players]).toEqual([[], []]);

  const url = 'http://caesura.test/tide.mp3';
  server.handlers.getAudio = () =>
    server.sent('getAudio').length < 3
      ? { status: 'pending', url: null, lines: [] }
      : { status: 'ready', url, lines: [] };
  await tap('button', 'Listen');
  await sees('Preparing the voice…');
  await screen.findByRole('button', { name: 'Pause' });
  expect(phone.players).toMatchObject([{ source: url, status: { playing: true } }]);
  expect(server.sent('recordRead').map(({ input }) => input.body.kind)).toEqual(['read', 'listen']);
});

test.each([
  ['first', 'createPoem'],
  ['later', 'updatePoem'],
] as const)(
  'a %s save whose answer is lost can be repeated, and leaves one poem',
  async (_, name) => {
    if (name === 'updatePoem') await saveDraft();
    const answer: any = server.handlers[name];
    server.handlers[name] = (input, bearer) => answer(input, bearer) && dropConnection();
    await type('Poem', 'frost');
    await tap('button', 'Save draft');
    await sees(/Not saved\..*Your text is still here/);

    server.handlers[name] = answer;
    await type('Poem', 'frost and fog');
    await tap('button', 'Try again');
    await sees('Draft saved');
    expect(stored()).toMatchObject([{ body: 'frost and fog' }]);
  },
);

test("another device's edit is not overwritten, and both texts are kept", async () => {
  await saveDraft();
  Object.assign(stored()[0], { body: 'v2 frost', revision: 2 });
  await type('Poem', 'v1 fog');
  await tap('button', 'Save draft');
  await tap('button', 'Save as a separate draft');
  await sees('Draft saved');
  expect(stored().map((poem) => poem.body)).toEqual(['v2 frost', 'v1 fog']);
});

test('the text outlasts the end of the session', async () => {
  const { createPoem } = server.handlers;
  Object.assign(server.handlers, {
    createPoem: () => refuse('unauthenticated'),
    refresh: () => refuse('session_ended'),
  });
  await tap('button', 'Save draft');
  await tap('link', 'Sign in');
  server.handlers.createPoem = createPoem;
  await type('Email', 'poet@example.test');
  await type('Password', 'a long quiet river');
  await tap('button', 'Sign in');
  await tap('button', 'Try again');
  await sees('Draft saved');
  expect(stored()).toMatchObject([{ body }]);
});

test('a poem over the limit is neither cut nor sent', async () => {
  await type('Poem', '🌙'.repeat(20_001));
  await tap('button', 'Save draft');
  await sees('20,001 characters is over the limit of 20,000.');
  expect(screen.getByLabelText('Poem').props.value).toHaveLength(40_002);
  expect(stored()).toEqual([]);
});

test("the system's back asks before unsaved text is lost", async () => {
  act(() => router.back());
  await tap('button', 'Keep writing');
  expect(screen.getByLabelText('Poem')).toHaveProp('value', body);
  act(() => router.back());
  await tap('button', 'Discard changes');
  await waitFor(() => expect(screen.queryByLabelText('Poem')).toBeNull());
  await sees('No drafts');
});
