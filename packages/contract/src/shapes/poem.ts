import { poemStatuses } from '@caesura/domain';
import Joi from 'joi';
import { count, id, instant, moods, nullable, revision } from '../fields';
import { PoetKind } from './poet';
import { always, anyText } from './reply';

const url = Joi.string().uri();
const byline = always({ id, name: Joi.string() });
const speechStatus = Joi.string().valid('pending', 'ready', 'failed');
export const poemStatus = Joi.string().valid(...poemStatuses);

/** What lists show. A card never carries text. */
export const PoemCard = always({
  id,
  title: Joi.string(),
  language: Joi.string(),
  moods,
  kind: PoetKind,
  poet: byline,
  thumbnailUrl: nullable(url),
});

export const Picture = always({ url, credit: Joi.string() });

export const Poem = always({
  id,
  title: anyText,
  body: nullable(anyText).description('Null unless the caller may already read it'),
  language: nullable(Joi.string()),
  moods,
  kind: PoetKind,
  poet: nullable(byline),
  countryCode: nullable(Joi.string()),
  picture: nullable(Picture),
  sourceTitle: nullable(Joi.string()),
  sourceUrl: nullable(url),
  sourceRevision: nullable(count),
  status: poemStatus,
  revision,
  publishedAt: nullable(instant),
  ttsStatus: nullable(speechStatus).description('Null until audio is first needed'),
  isOwn: Joi.boolean(),
  canListen: Joi.boolean(),
});

export const OwnPoemCard = always({
  id,
  title: anyText,
  firstLine: anyText,
  language: nullable(Joi.string()),
  status: poemStatus,
  updatedAt: instant,
  thumbnailUrl: nullable(url),
});

export const ReadDecision = always({
  allowed: Joi.boolean(),
  remaining: nullable(count).description('Reads left today; null if unlimited'),
  resetsAt: instant,
}).keys({ poem: Poem, card: PoemCard });

export const PoemAudio = always({
  status: speechStatus,
  url: nullable(url).description('Signed for 15 minutes; answers Range requests'),
  lines: Joi.array()
    .items(always({ start: Joi.number(), end: Joi.number() }))
    .description('Seconds, for each line that is not blank'),
});
