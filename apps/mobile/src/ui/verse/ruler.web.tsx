import { useLayoutEffect, type ReactNode } from 'react';
import { serif } from '../theme';
import { verseSize } from './metrics';
import type { RulerProps } from './types';

function measure(texts: readonly string[], language: string | null): number[] {
  const box = document.createElement('div');
  box.lang = language ?? '';
  Object.assign(box.style, {
    position: 'fixed',
    visibility: 'hidden',
    whiteSpace: 'pre',
    tabSize: '4',
    textRendering: 'geometricPrecision',
    font: `${String(verseSize)}px ${serif.regular}`,
  });
  const rows = texts.map((text) => {
    const row = box.appendChild(document.createElement('div'));
    row.style.width = 'max-content';
    row.textContent = text;
    return row;
  });
  document.body.append(box);
  const widths = rows.map((row) => row.getBoundingClientRect().width / verseSize);
  box.remove();
  return widths;
}

/** Measures before the first paint, and again when the typeface arrives. */
export function Ruler({ texts, language, onMeasure }: RulerProps): ReactNode {
  useLayoutEffect(() => {
    const report = (): void => onMeasure(measure(texts, language));
    report();
    document.fonts.addEventListener('loadingdone', report);
    return () => document.fonts.removeEventListener('loadingdone', report);
  }, [texts, language, onMeasure]);
  return null;
}
