// Enough of the server to drive the screens. The browser tests run against the real one.
import type { Me, Poem, PoemCard, Poet, Tokens } from '@caesura/contract';
import { plans, readsRemaining } from '@caesura/domain';
import { refuse, serve } from './network';

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

export function tokensOf(accountId: string, turn = 1, rest: Partial<Tokens> = {}): Tokens {
  return {
    accountId,
    accessToken: `${accountId}/access-${turn}`,
    accessExpiresAt: inMinutes(60),
    refreshToken: `${accountId}/refresh-${turn}`,
    refreshExpiresAt: inMinutes(60 * 24 * 30),
    ...rest,
  };
}

export function classicOf(id: string, title: string, body: string, rest: Partial<Poem> = {}): Poem {
  return {
    id,
    title,
    body,
    language: 'en',
    moods: ['night'],
    kind: 'classic',
    poet: { id: 'anonymous', name: 'Anonymous' },
    countryCode: 'GB',
    picture: null,
    sourceTitle: `Test fixture/${title}`,
    sourceUrl: `https://wikisource.org/wiki/Test_fixture/${id}`,
    sourceRevision: null,
    status: 'published',
    revision: 1,
    publishedAt: null,
    ttsStatus: null,
    isOwn: false,
    canListen: false,
    ...rest,
  };
}

// Written for the tests.
const classics = [
  classicOf('gate', 'The Gate', 'The gate has learned a single note\nand plays it for the wind.'),
  classicOf('well', 'The Well', 'One star has fallen down the well.'),
  classicOf('barn', 'The Barn', 'The barn breathes out its hay.'),
  classicOf('lane', 'The Lane', 'The lane goes on without us.'),
];

const cardOf = ({ id, title, language, moods, kind, poet }: Poem): PoemCard => ({
  id,
  title,
  language: language!,
  moods,
  kind,
  poet: poet!,
  thumbnailUrl: null,
});

export function startStandIn(catalogue: Poem[] = classics) {
  const poems = new Map(catalogue.map((poem) => [poem.id, { ...poem, author: '' }]));
  const accounts = new Map<string, { opened: Set<string>; poet: Poet | null; timeZone: string }>();
  const resetsAt = inMinutes(90);

  function accountOf(bearer = '') {
    const id = bearer.split('/')[0] || refuse('unauthenticated');
    if (!accounts.has(id))
      accounts.set(id, { opened: new Set(), poet: null, timeZone: 'Europe/Berlin' });
    return Object.assign(accounts.get(id)!, { id });
  }

  function meOf(bearer?: string): Me {
    const { id, opened, poet, timeZone } = accountOf(bearer);
    return {
      id,
      email: `${id}@example.test`,
      emailProven: false,
      hasPassword: true,
      timeZone,
      displayLanguage: 'en',
      readerTier: 'free',
      poetTier: 'free',
      premiumUntil: null,
      entitlements: plans.free,
      readsRemaining: readsRemaining(plans.free, opened.size),
      readsResetAt: resetsAt,
      poet,
    };
  }

  function poemFor(id: string, bearer?: string): Poem {
    const poem = poems.get(id) ?? refuse('not_found');
    const isOwn = poem.author === accountOf(bearer).id;
    if (!isOwn && poem.status !== 'published') refuse('not_found');
    return { ...poem, isOwn, canListen: isOwn || poem.canListen };
  }

  function store(poem: Poem, bearer?: string) {
    const { id: author, poet } = accountOf(bearer);
    poems.set(poem.id, { ...poem, author, poet: poet && { id: poet.id, name: poet.penName } });
    return poemFor(poem.id, bearer);
  }

  const signIn = ({ body }: { body: { email: string } }) => tokensOf(body.email.split('@')[0]!);

  const network = serve({
    register: signIn,
    logIn: signIn,
    verifyCode: signIn,
    sendCode: () => undefined,
    logOut: () => undefined,
    refresh: ({ body }) => tokensOf(accountOf(body.refreshToken).id, 2),
    getMe: (_, bearer) => meOf(bearer),
    updateMe({ body }, bearer) {
      Object.assign(accountOf(bearer), body);
      return meOf(bearer);
    },
    savePoet: ({ body }, bearer) =>
      (accountOf(bearer).poet = {
        id: 'poet',
        kind: 'contemporary',
        bio: '',
        links: [],
        birthYear: null,
        deathYear: null,
        ...body,
      }),
    getCatalogue: () => ({
      classics: catalogue.length,
      countries: [],
      languages: [],
      seasonal: { poems: 0, languages: [], picture: null },
    }),
    listPoems({ query: { mood, cursor = '0' } }) {
      const all = [...poems.values()].filter(
        (poem) => poem.status === 'published' && (!mood || poem.moods.includes(mood)),
      );
      const end = Number(cursor) + 20;
      return {
        items: all.slice(Number(cursor), end).map(cardOf),
        nextCursor: end < all.length ? String(end) : null,
      };
    },
    listOwnPoems: ({ query }, bearer) => ({
      items: [...poems.values()]
        .filter(({ author, status }) => author === accountOf(bearer).id && status === query.status)
        .map(({ id, title, language, status }) => ({
          id,
          title,
          language,
          status,
          firstLine: '',
          updatedAt: inMinutes(0),
          thumbnailUrl: null,
        })),
      nextCursor: null,
    }),
    getPoem: ({ params }, bearer) => poemFor(params.id, bearer),
    recordRead({ body: { poemId, kind } }, bearer) {
      const poem = poemFor(poemId, bearer);
      const { opened } = accountOf(bearer);
      if (kind === 'read' && !poem.isOwn && meOf(bearer).readsRemaining) opened.add(poemId);
      const allowed = kind === 'listen' ? poem.canListen : poem.isOwn || opened.has(poemId);
      return {
        allowed,
        remaining: meOf(bearer).readsRemaining,
        resetsAt,
        ...(allowed ? { poem } : { card: cardOf(poem) }),
      };
    },
    createPoem: ({ body: { id, ...edit } }, bearer) =>
      store(
        classicOf(id!, '', '', {
          kind: 'contemporary',
          status: 'draft',
          sourceTitle: null,
          sourceUrl: null,
          ...edit,
        }),
        bearer,
      ),
    updatePoem({ params, body }, bearer) {
      const poem = poemFor(params.id, bearer);
      if (body.revision !== poem.revision) refuse('revision_conflict');
      return store({ ...poem, ...body, revision: poem.revision + 1 }, bearer);
    },
  });
  return { ...network, poems };
}
