import type { Poem } from '@caesura/contract';
import { normalizeLineEnds, poemLanguages, type Mood } from '@caesura/domain';
import { deviceLanguage } from '@/device/locale';

/** What the poet writes and chooses in the editor. */
export interface Manuscript {
  title: string;
  body: string;
  language: string | null;
  moods: Mood[];
}

export function blankManuscript(): Manuscript {
  const language = poemLanguages.find((code) => code === deviceLanguage()) ?? null;
  return { title: '', body: '', language, moods: [] };
}

export function manuscriptOf({ title, body, language, moods }: Poem): Manuscript {
  return { title, body: body ?? '', language, moods };
}

/** Whether the server would store the two alike. */
export function isSame(a: Manuscript, b: Manuscript): boolean {
  return (
    a.title.trim() === b.title.trim() &&
    normalizeLineEnds(a.body) === normalizeLineEnds(b.body) &&
    a.language === b.language &&
    a.moods.join() === b.moods.join()
  );
}
