import type { Catalogue } from '@caesura/contract';
import { sql, type Selectable } from 'kysely';
import { prepare } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { presentPicture } from '../pictures/addresses';

type Tally = Selectable<Tables['poem_tallies']>;

function total(tallies: Tally[]): number {
  return tallies.reduce((sum, { poems }) => sum + poems, 0);
}

/** Most poems first. */
function totalsBy(column: 'country_code' | 'language', tallies: Tally[]): Catalogue['countries'] {
  const totals = new Map<string, number>();
  for (const tally of tallies)
    totals.set(tally[column], (totals.get(tally[column]) ?? 0) + tally.poems);
  return [...totals]
    .map(([code, poems]) => ({ code, poems }))
    .sort((a, b) => b.poems - a.poems || (a.code < b.code ? -1 : 1));
}

/** A trigger keeps the tallies, so Home never counts poems. */
export function getCatalogue({ db }: Needs<'db'>): Handler<'getCatalogue'> {
  const findTallies = prepare(db, () =>
    db.selectFrom('poem_tallies').selectAll().where('poems', '>', 0),
  );
  const findWinterPicture = prepare(db, () =>
    db
      .selectFrom('pictures')
      .select(['id', 'credit'])
      .orderBy(sql`themes @> '{christmas, winter}'`, 'desc')
      .orderBy('id')
      .limit(1),
  );
  return async ({ origin }) => {
    const [tallies, [picture]] = await Promise.all([findTallies({}), findWinterPicture({})]);
    const seasonal = tallies.filter((tally) => tally.is_seasonal);
    return {
      classics: total(tallies.filter((tally) => tally.is_classic)),
      countries: totalsBy('country_code', tallies),
      languages: totalsBy('language', tallies),
      seasonal: {
        poems: total(seasonal),
        languages: totalsBy('language', seasonal).map(({ code }) => code),
        picture: presentPicture(origin, picture?.id, picture?.credit),
      },
    };
  };
}
