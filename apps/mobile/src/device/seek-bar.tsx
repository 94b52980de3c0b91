import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import type { SeekBarProps } from './types';

export function SeekBar({
  label,
  value,
  valueText,
  max,
  color,
  trackColor,
  style,
  onSeek,
}: SeekBarProps): ReactNode {
  // Playback must not pull the thumb from under the finger.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={heldAt ?? value}
      maximumValue={max}
      minimumTrackTintColor={color}
      maximumTrackTintColor={trackColor}
      thumbTintColor={color}
      tapToSeek
      style={style}
      onSlidingStart={() => setHeldAt(value)}
      onSlidingComplete={(place) => {
        setHeldAt(null);
        onSeek(place);
      }}
    />
  );
}
