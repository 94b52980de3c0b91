import { fields } from '@caesura/contract/schemas';
import { seasons, textRules, type Mood, type Season } from '@caesura/domain';
import Joi from 'joi';
import { v5 as nameBasedUuid } from 'uuid';
import { readCheckedJson } from '../../platform/files';
import { OperatorError } from '../../platform/operator-error';

export interface BundledPoem {
  title: string;
  revid: number | null;
  text: string;
  sourceUrl: string;
  sourceTitle: string;
  language: string;
  poet: { name: string; country: string; birthYear: number | null; deathYear: number | null };
  moods: Mood[];
  season: Season | null;
}

export interface Classic extends BundledPoem {
  id: string;
  poetId: string;
}

const year = Joi.number().integer().min(-3000).max(3000).allow(null).default(null);
const name = fields.text({ min: 1, max: 255 }).trim().normalize().required();

const bundle = Joi.array()
  .items<BundledPoem>(
    Joi.object({
      title: fields
        .text({ ...textRules.title, min: 1 })
        .trim()
        .normalize()
        .required(),
      revid: fields.revision.allow(null).default(null),
      text: fields.text({ ...textRules.body, min: 1 }).required(),
      sourceUrl: fields.webAddress
        .pattern(/^https?:\/\/(?:[\w-]+\.)*wikisource\.org\//)
        .message('{#label} must be a page of Wikisource')
        .required(),
      sourceTitle: name,
      language: fields.language.required(),
      poet: Joi.object({
        name,
        country: fields.country.required(),
        birthYear: year,
        deathYear: year,
      }).required(),
      moods: fields.moods.min(1).required(),
      season: Joi.valid(...seasons, null).default(null),
    }),
  )
  .max(50_000)
  .prefs({ stripUnknown: { objects: true } });

// Ids are made from these names. Changing the namespace or the names would orphan stored poems.
const namespace = '5f0c1c0e-6b0a-4d55-9d0b-3f6f5d1c2a47';
const plain = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
const idOf = (...names: string[]): string => nameBasedUuid(names.map(plain).join('\n'), namespace);

/**
 * Reads the bundle. A poem is known by language, poet and title, whatever their case,
 * spacing and punctuation, so a corrected one keeps its id.
 */
export async function readBundle(path: string): Promise<Classic[]> {
  const places = new Map<string, number>();
  return (await readCheckedJson(path, bundle)).map((poem, place) => {
    const id = idOf('poem', poem.language, poem.poet.name, poem.title);
    if (places.has(id)) {
      throw new OperatorError(
        `Cannot use ${path}: [${places.get(id)}] and [${place}] are both "${poem.title}" by ${poem.poet.name}. Give them different titles.`,
      );
    }
    places.set(id, place);
    return { ...poem, id, poetId: idOf('poet', poem.poet.name, poem.poet.country) };
  });
}
