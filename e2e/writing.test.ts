import { password } from '@caesura/server/testing';
import { expect, test } from 'vitest';
import { setUpSite } from './support/site';

const site = setUpSite();
const body = '  Das Boot\tschläft,  \n\n\nder Hafen zählt die Sterne\nund fängt von vorne an.\n';

async function begin(title: string) {
  const account = await site.server.register();
  const poet = await site.visit('/write', { as: account });
  await poet.follow('New poem');
  await poet.fill('Title', title);
  await poet.fill('Poem', body);
  const drafts = async () =>
    (await account.listOwnPoems({ query: { status: 'draft' } })).body.items;
  return { account, poet, drafts };
}

test('a draft is kept as typed, listed under Drafts, and hidden from a second account', async () => {
  const { poet, drafts } = await begin('Unfinished Boat');
  await poet.press('Save draft');
  await poet.sees('Draft saved');
  await poet.press('Back');
  await poet.open('Unfinished Boat');
  await poet.find('textbox', 'Poem').waitFor();
  await poet.page.reload();
  expect(await poet.find('textbox', 'Poem').inputValue()).toBe(body);

  const [{ id }] = await drafts();
  const other = await site.visit('/search?q=Unfinished', { as: await site.server.register() });
  await other.sees('Nothing found');
  await other.page.goto(`/poem/${id}`);
  await other.sees('This poem is not here');
  await other.page.goto('/write');
  await other.sees('No drafts');
});

test('a published poem gets its audio, plays only when asked, and is found under its mood', async () => {
  const { account, poet } = await begin('Hafen');
  await poet.press('Publish');
  await poet.sees('To publish, add a mood.');
  await poet.press('Add a mood');
  await poet.choose('checkbox', 'Friendship');
  await poet.press('Done');
  await poet.press('Language: English');
  await poet.page.getByRole('searchbox').fill('germ');
  await poet.choose('radio', 'German');
  await poet.press('Publish');
  await poet.fill('Pen name', 'House Poet');
  await poet.press('Country: United Kingdom');
  await poet.page.getByRole('searchbox').fill('austri');
  await poet.choose('radio', 'Austria');
  await poet.press('Save and publish');
  await poet.sees('Published by House Poet');

  const params = { id: await site.server.idOf('Hafen') };
  await expect
    .poll(async () => (await account.getPoem({ params })).body)
    .toMatchObject({ body, language: 'de', countryCode: 'AT', ttsStatus: 'ready' });
  expect(await poet.sound()).toBeNull();
  await poet.press('Listen');
  await expect.poll(async () => (await poet.sound())?.currentTime).toBeGreaterThan(0.5);

  await poet.press('Back');
  await poet.sees('No drafts');
  await poet.choose('radio', 'Published');
  await expect.poll(() => poet.titles()).toEqual(['Hafen']);

  const other = await site.visit('/', { as: await site.server.register() });
  await other.follow('Friendship');
  await other.open('Hafen');
  await other.sees('der Hafen zählt die Sterne');
});

test('a save whose answer is lost is repeated, and leaves one poem', async () => {
  const { poet, drafts } = await begin('Once');
  await poet.page.route('**/poems', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await poet.press('Save draft');
  await poet.sees(/^Not saved\./);
  await poet.fill('Title', 'Only once');
  await poet.press('Try again');
  await poet.sees('Draft saved');
  expect(await drafts()).toMatchObject([{ title: 'Only once' }]);
});

test('an edit from another device is kept beside this one', async () => {
  const { account, poet, drafts } = await begin('Weather');
  await poet.press('Save draft');
  await poet.sees('Draft saved');
  const [{ id }] = await drafts();
  await account.updatePoem({ params: { id }, body: { body: 'v2 frost' } });

  await poet.fill('Poem', 'v1 fog');
  await poet.press('Save draft');
  await poet.press('Save as a separate draft');
  await poet.sees('Draft saved');
  expect((await drafts()).map(({ firstLine }) => firstLine)).toEqual(['v1 fog', 'v2 frost']);
});

test.each(["the app's", "the browser's"])(
  '%s Back asks before unsaved text is lost',
  async (whose) => {
    const { poet } = await begin('Unsaved');
    const goBack = () =>
      whose === "the app's" ? poet.press('Back') : poet.page.evaluate('history.back()');
    await goBack();
    await poet.press('Keep writing');
    expect(await poet.find('textbox', 'Poem').inputValue()).toBe(body);
    expect(poet.page.url()).toMatch(/\/edit\/new$/);

    await goBack();
    await poet.press('Discard changes');
    await poet.sees('No drafts');
    await poet.page.waitForURL('**/write');
  },
);

test('closing the tab asks too', async () => {
  const { poet } = await begin('Unsaved');
  await poet.sees('Not saved yet');
  const asked = poet.page.waitForEvent('dialog');
  await poet.page.close({ runBeforeUnload: true });
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  expect(await poet.find('textbox', 'Poem').inputValue()).toBe(body);
});

test('when the sign-in ends meanwhile, the poet signs in again and loses nothing', async () => {
  const { account, poet, drafts } = await begin('Kept');
  await site.server.guest.logOut({ body: { refreshToken: account.tokens.refreshToken } });
  await poet.press('Save draft');
  await poet.follow('Sign in');
  await poet.signIn(account.email, password);
  await poet.press('Try again');
  await poet.sees('Draft saved');
  account.tokens = (
    await site.server.guest.logIn({ body: { email: account.email, password } })
  ).body;
  expect(await drafts()).toMatchObject([{ title: 'Kept' }]);
});
