import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fields } from '@caesura/contract/schemas';
import Joi from 'joi';
import pMap from 'p-map';
import { readCheckedJson } from '../../platform/files';
import { digest } from '../../platform/keys';
import type { MediaStore } from '../../platform/media-store';
import { messageOf, OperatorError } from '../../platform/operator-error';
import type { Needs } from '../../platform/services';
import { libraryKey, pictureFile, thumbnailFile } from './addresses';
import { illustrate } from './illustrate';
import { themesOf } from './themes';

interface PackEntry {
  title: string;
  file: string;
  credit: string;
  tags: string[];
}

const label = fields.text({ min: 1, max: 300 }).required();
const packIndex = Joi.array()
  .items<PackEntry>(
    Joi.object({
      title: label,
      file: label,
      credit: label,
      tags: Joi.array().items(Joi.string().lowercase()).default([]),
    }).unknown(),
  )
  .max(10_000);

const renditions = [
  {
    fileOf: pictureFile,
    size: { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true },
  },
  { fileOf: thumbnailFile, size: { width: 192, height: 192, fit: 'cover' } },
] as const;

/** Stores a picture's renditions unless they are there, and returns its id. */
async function storePicture(media: MediaStore, path: string): Promise<string> {
  try {
    const original = await readFile(path);
    const id = digest(original).slice(0, 20);
    for (const { fileOf, size } of renditions) {
      const key = libraryKey(fileOf(id));
      if (media.has(key)) continue;
      const { default: sharp } = await import('sharp');
      await media.write(
        key,
        await sharp(original).rotate().resize(size).webp({ effort: 2 }).toBuffer(),
      );
    }
    return id;
  } catch (error) {
    throw new OperatorError(`Cannot use the picture ${path}: ${messageOf(error)}`);
  }
}

/** Adds a folder of pictures with an `index.json` to the library. Returns how many it holds. */
export async function importPicturePack(
  { db, media }: Needs<'db' | 'media'>,
  folder: string,
): Promise<number> {
  const entries = await readCheckedJson(join(folder, 'index.json'), packIndex);
  const pictures = await pMap(
    entries,
    async ({ file, title, credit, tags }) => ({
      id: await storePicture(media, join(folder, file)),
      title,
      credit,
      themes: themesOf(tags),
    }),
    { concurrency: 4 },
  );
  await db.transaction().execute(async (trx) => {
    const known = new Set(
      (await trx.selectFrom('pictures').select('id').execute()).map(({ id }) => id),
    );
    for (const picture of pictures) {
      await trx
        .insertInto('pictures')
        .values(picture)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(picture))
        .execute();
    }
    if (pictures.some(({ id }) => !known.has(id))) await illustrate(trx);
  });
  return pictures.length;
}
