import { moods, seasons, type Mood, type Season } from '@caesura/domain';

/** The tags that suit a mood or season, beside its own name. Model-labelled. */
const suitedTags: Record<Mood | Season, string[]> = {
  love: ['flowers', 'flower', 'blossom', 'rose', 'butterfly', 'sunset'],
  friendship: ['dogs', 'animals', 'bridge', 'path', 'fruit'],
  grief: ['fog', 'mist', 'autumn', 'rain', 'ruins', 'dew', 'clouds'],
  hope: ['light', 'dawn', 'spring', 'dandelion'],
  philosophy: ['abstract', 'space', 'ruins', 'stars', 'desert', 'waves'],
  night: ['stars', 'moon', 'sunset'],
  nature: ['forest', 'mountains', 'bird', 'meadow', 'stream', 'hills', 'grass'],
  joy: ['summer', 'colour', 'fruit', 'butterfly', 'flowers'],
  longing: ['sea', 'journey', 'path', 'mist', 'fog', 'sunset'],
  faith: ['light', 'clouds', 'candle', 'stars', 'dew'],
  home: ['still-life', 'field', 'hills', 'house', 'window'],
  freedom: ['bird', 'sea', 'mountains', 'journey', 'sky'],
  advent: ['candle', 'stars', 'winter'],
  christmas: ['candle', 'stars', 'winter'],
  winter: ['snow'],
};

export function themesOf(tags: string[]): (Mood | Season)[] {
  return [...moods, ...seasons].filter((theme) =>
    tags.some((tag) => tag === theme || suitedTags[theme].includes(tag)),
  );
}
