import { directionOf, type Direction } from '@caesura/domain';
import type { TextStyle } from 'react-native';

interface LanguageProps {
  accessibilityLanguage?: string;
  lang?: string;
  dir?: Direction;
}

/** Tells screen readers and fonts a text's language. Phones read the first prop, browsers the rest. */
export function languageProps(language: string | null): LanguageProps {
  return language
    ? { accessibilityLanguage: language, lang: language, dir: directionOf(language) }
    : {};
}

/** Aligns text to the side on which its language begins. */
export function alignmentOf(language: string | null): TextStyle {
  const direction = directionOf(language ?? '');
  return { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' };
}
