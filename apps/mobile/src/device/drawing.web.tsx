import type { ReactNode } from 'react';
import type { DrawingProps } from './types';

/** The browser's own SVG keeps react-native-svg out of the first load. */
export function Drawing({ paths, ...frame }: DrawingProps): ReactNode {
  return (
    <svg
      {...frame}
      style={{ flexShrink: 0 }}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      {paths.map((path) => (
        <path key={path.d} {...path} />
      ))}
    </svg>
  );
}
