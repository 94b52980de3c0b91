export const maxMoodsPerPoem = 3;

export const poemStatuses = ['draft', 'published', 'unpublished'] as const;
export type PoemStatus = (typeof poemStatuses)[number];

export const publishingNeeds = ['title', 'body', 'language', 'moods', 'penName'] as const;
export type PublishingNeed = (typeof publishingNeeds)[number];

interface Manuscript {
  title: string;
  body: string;
  language: string | null;
  moods: readonly string[];
}

/** A draft needs nothing; publishing asks for whatever this returns. */
export function missingToPublish(poem: Manuscript, hasPenName: boolean): PublishingNeed[] {
  const present: Record<PublishingNeed, boolean> = {
    title: poem.title.trim() !== '',
    body: poem.body.trim() !== '',
    language: poem.language !== null,
    moods: poem.moods.length > 0,
    penName: hasPenName,
  };
  return publishingNeeds.filter((need) => !present[need]);
}
