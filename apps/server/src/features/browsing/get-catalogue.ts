import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepared';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { presentPicture } from '../pictures/addresses';

interface Tally {
  kind: 'country' | 'language' | 'seasonal' | 'classics';
  code: string;
  poems: number;
}

const tallies = sql<Tally>`
  select kind, code, sum(poems)::integer as poems from (
    select 'country' as kind, country_code as code, poems from poem_tallies
    union all select 'language', language, poems from poem_tallies
    union all select 'seasonal', language, poems from poem_tallies where is_seasonal
    union all select 'classics', '', poems from poem_tallies where is_classic
  ) as parts
  where poems > 0
  group by kind, code
  order by 3 desc, code`;

/** A trigger keeps the tallies, so Home never counts poems. */
export function getCatalogue({ db }: Needs<'db'>): Handler<'getCatalogue'> {
  const findTallies = prepare(db, () => tallies);
  const findWinterPicture = prepare(db, () =>
    db
      .selectFrom('pictures')
      .select(['id', 'credit'])
      .orderBy(sql`themes @> '{christmas, winter}'`, 'desc')
      .orderBy('id')
      .limit(1),
  );
  return async ({ origin }) => {
    const [all, [picture]] = await Promise.all([findTallies({}), findWinterPicture({})]);
    const of = (kind: Tally['kind']): Omit<Tally, 'kind'>[] =>
      all.filter((tally) => tally.kind === kind).map(({ code, poems }) => ({ code, poems }));
    const seasonal = of('seasonal');
    return {
      classics: of('classics')[0]?.poems ?? 0,
      countries: of('country'),
      languages: of('language'),
      seasonal: {
        poems: seasonal.reduce((sum, { poems }) => sum + poems, 0),
        languages: seasonal.map(({ code }) => code),
        picture: presentPicture(origin, picture?.id, picture?.credit),
      },
    };
  };
}
