import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { DrawingProps } from './types';

export function Drawing({ paths, ...frame }: DrawingProps): ReactNode {
  return (
    <Svg
      {...frame}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      {paths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
