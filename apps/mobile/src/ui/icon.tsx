import type { ReactNode } from 'react';
import { Drawing } from '@/device/drawing';
import type { Tone } from './text';
import { useColors } from './theme';

const outlines = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9.5l6 6 6-6',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  home: 'M4 11l8-7 8 7v9H4z',
  search: 'M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0M16 16l4.5 4.5',
  pen: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  person: 'M8 8a4 4 0 1 0 8 0 4 4 0 1 0-8 0M4.5 20.5c1-7 14-7 15 0',
  play: 'M8 5l11 7-11 7z',
  pause: 'M9 5v14M15 5v14',
  eye: 'M2.5 12c4.5-8 14.5-8 19 0-4.5 8-14.5 8-19 0zM9.5 12a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0',
  eyeShut: 'M3 10c4.5 6 13.5 6 18 0M12 14.5V18M6.5 13l-2 3M17.5 13l2 3',
  caesura: 'M11 4L8 20M16.5 4l-3 16',
};

export type IconName = keyof typeof outlines;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 24, tone = 'ink' }: IconProps): ReactNode {
  const stroke = useColors()[tone];
  return (
    <Drawing
      viewBox="0 0 24 24"
      width={size}
      height={size}
      strokeWidth={size < 20 ? 2 : 1.5}
      paths={[{ d: outlines[name], stroke }]}
    />
  );
}
