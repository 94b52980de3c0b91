export const moods = [
  'love',
  'friendship',
  'grief',
  'hope',
  'philosophy',
  'night',
  'nature',
  'joy',
  'longing',
  'faith',
  'home',
  'freedom',
] as const;
export type Mood = (typeof moods)[number];

export const seasons = ['advent', 'christmas', 'winter'] as const;
export type Season = (typeof seasons)[number];
