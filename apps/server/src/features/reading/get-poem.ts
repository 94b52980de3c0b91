import { prepare, type Placeholders } from '../../platform/database/prepared';
import type { Handler } from '../../platform/http/handler';
import type { Needs } from '../../platform/services';
import { noSuchPoem, presentPoem, visiblePoem } from '../poems/poem-view';
import { isRecorded, mayAlreadyRead } from './reads-today';

interface Look {
  poemId: string;
  userId: string | null;
  date: string | null;
}

export function getPoem({ db }: Needs<'db'>): Handler<'getPoem'> {
  const lookAt = prepare(db, (look: Placeholders<Look>) =>
    visiblePoem(db, look.poemId, look.userId).select(isRecorded(look, 'read').as('is_recorded')),
  );
  return async ({ params, caller, origin }) => {
    const [poem] = await lookAt({
      poemId: params.id,
      userId: caller?.id ?? null,
      date: caller?.today.date ?? null,
    });
    if (!poem) throw noSuchPoem();
    return presentPoem(poem, {
      caller,
      origin,
      mayRead: caller !== null && mayAlreadyRead(caller, poem),
    });
  };
}
