import type { Picture } from '@caesura/contract';

export const pictureFile = (id: string): string => `${id}.webp`;
export const thumbnailFile = (id: string): string => `${id}-thumb.webp`;
export const libraryKey = (file: string): string => `library/${file}`;

export function thumbnailUrl(origin: string, id: string | null): string | null {
  return id && `${origin}/pictures/${thumbnailFile(id)}`;
}

export function presentPicture(
  origin: string,
  id: string | null | undefined,
  credit: string | null | undefined,
): Picture | null {
  return id ? { url: `${origin}/pictures/${pictureFile(id)}`, credit: credit ?? '' } : null;
}
