import { directionOf } from '@caesura/domain';
import type { ReactNode } from 'react';
import { serif } from '../theme';
import { hang, leading } from './metrics';
import type { HangingLineProps } from './types';

export function HangingLine({ text, language, size, indent, color }: HangingLineProps): ReactNode {
  return (
    <div
      data-testid="verse-line"
      lang={language ?? undefined}
      dir={directionOf(language ?? '')}
      style={{
        color,
        fontFamily: serif.regular,
        fontSize: size,
        lineHeight: leading,
        paddingInlineStart: indent + hang * size,
        textIndent: -hang * size,
        textAlign: 'start',
        whiteSpace: 'pre-wrap',
        overflowWrap: 'anywhere',
        hyphens: 'none',
        tabSize: 4,
        // Unhinted, a line's width is in proportion to its size, which fit relies on.
        textRendering: 'geometricPrecision',
      }}
    >
      {text}
    </div>
  );
}
