import { textRules } from '@caesura/domain';
import Joi from 'joi';
import type { Endpoint } from '../endpoint';
import { body, byId, country, cursor, id, language, moods, revision, text, title } from '../fields';
import { OwnPoemCard, Poem, Poet, PoetLink } from '../shapes';
import { pageOf } from '../shapes/page';
import { poemStatus } from '../shapes/poem';
import { always } from '../shapes/reply';

const maxLinks = 12;

const manuscript = Joi.object({
  title,
  body,
  language: language.allow(null),
  moods,
  status: poemStatus,
  scheduledAt: Joi.valid(null).messages({ 'any.only': 'Poems cannot be scheduled yet' }),
});

export const writingEndpoints = {
  savePoet: {
    method: 'PUT',
    path: '/me/poet',
    summary: "Make or change one's poet page. A bio or links left out stay as they are",
    access: 'account',
    body: always({ penName: text(textRules.penName).trim(), country }).keys({
      bio: text(textRules.bio),
      links: Joi.array()
        .items(PoetLink)
        .max(maxLinks)
        .unique(
          (a: { kind: string }, b: { kind: string }) =>
            a.kind === 'website' && b.kind === 'website',
        )
        .message('links may hold only one website'),
    }),
    reply: Poet,
  },
  listOwnPoems: {
    method: 'GET',
    path: '/me/poems',
    summary: "One's own poems, last edited first. `draft` takes in unpublished poems",
    access: 'account',
    query: Joi.object({ status: Joi.string().valid('draft', 'published').required(), cursor }),
    reply: pageOf(OwnPoemCard),
    errors: ['invalid_cursor'],
  },
  createPoem: {
    method: 'POST',
    path: '/poems',
    summary: 'Save a new poem, as a draft unless `status` says otherwise',
    access: 'account',
    body: manuscript.keys({
      // Classics have name-based ids, which nobody may take ahead of an import.
      id: id
        .guid({ version: 'uuidv4' })
        .description('A random UUID, so that a repeated request makes one poem'),
    }),
    reply: Poem,
    status: 201,
    errors: ['incomplete_poem', 'revision_conflict'],
  },
  updatePoem: {
    method: 'PATCH',
    path: '/poems/{id}',
    summary: "Change one's own poem",
    access: 'account',
    params: byId,
    body: manuscript.keys({
      revision: revision.description('The revision that was edited. A stale one is refused'),
    }),
    reply: Poem,
    errors: ['not_found', 'not_yours', 'incomplete_poem', 'revision_conflict'],
  },
} as const satisfies Record<string, Endpoint>;
