import type { Announce } from '../../platform/log';
import type { Needs } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import { importPicturePack } from '../pictures/import-pack';
import { importClassics } from './import-classics';

/** Runs at every start. Pictures come first, so that each new classic gets one. */
export async function loadCatalogue(
  services: Needs<'clock' | 'db' | 'media'>,
  { CATALOGUE_BUNDLE, PICTURE_PACK }: Pick<Settings, 'CATALOGUE_BUNDLE' | 'PICTURE_PACK'>,
  announce: Announce,
): Promise<void> {
  if (PICTURE_PACK) announce(`Pictures: ${await importPicturePack(services, PICTURE_PACK)}.`);
  if (CATALOGUE_BUNDLE) {
    const { total, changed } = await importClassics(services, CATALOGUE_BUNDLE);
    announce(`Classics: ${total}, of which ${changed} new or changed.`);
    return;
  }
  const classic = await services.db
    .selectFrom('poets')
    .select('id')
    .where('user_id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!classic) announce('No classics are loaded. Set CATALOGUE_BUNDLE to a bundle of them.');
}
