import { textRules } from '@caesura/domain';
import Joi from 'joi';
import type { Endpoint } from '../endpoint';
import { byId, country, cursor, id, language, mood, text } from '../fields';
import { Catalogue, Poem, PoemAudio, PoemCard, Poet, PoetKind, ReadDecision } from '../shapes';
import { pageOf } from '../shapes/page';
import { always } from '../shapes/reply';

export const readingEndpoints = {
  getCatalogue: {
    method: 'GET',
    path: '/catalogue',
    summary: 'What there is to browse: countries, languages and the seasonal collection',
    access: 'anyone',
    reply: Catalogue,
  },
  listPoems: {
    method: 'GET',
    path: '/poems',
    summary: 'Browse or search published poems, 20 cards to a page',
    access: 'anyone',
    query: Joi.object({
      mood: mood.empty(''),
      countryCode: country.empty(''),
      language: language.empty(''),
      kind: PoetKind.empty(''),
      collection: Joi.string().valid('seasonal').empty(''),
      poetId: id.empty(''),
      q: text(textRules.search).description("Words of a title, a poet's name or a line"),
      cursor,
    }),
    reply: pageOf(PoemCard),
    errors: ['invalid_cursor'],
  },
  getPoem: {
    method: 'GET',
    path: '/poems/{id}',
    summary: 'A poem, with its text only if the caller may already read it. Never spends a read',
    access: 'optional',
    params: byId,
    reply: Poem,
    errors: ['not_found'],
  },
  recordRead: {
    method: 'POST',
    path: '/read-events',
    summary: 'Open or listen to a poem. An allowed read carries `poem`, a refused one `card`',
    access: 'account',
    body: always({ poemId: id, kind: Joi.string().valid('read', 'listen') }),
    reply: ReadDecision,
    errors: ['not_found'],
  },
  getAudio: {
    method: 'GET',
    path: '/poems/{id}/audio',
    summary: "A poem's audio. Ask again while it is `pending`",
    access: 'account',
    params: byId,
    reply: PoemAudio,
    errors: ['not_found', 'premium_required', 'incomplete_poem'],
  },
  getPoet: {
    method: 'GET',
    path: '/poets/{id}',
    summary: 'A classic or contemporary poet. List the poems with `GET /poems?poetId=`',
    access: 'anyone',
    params: byId,
    reply: Poet,
    errors: ['not_found'],
  },
} as const satisfies Record<string, Endpoint>;
