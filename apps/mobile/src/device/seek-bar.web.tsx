import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SeekBarProps } from './types';
import './seek-bar.css';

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
  const played = `${String(max > 0 ? (100 * value) / max : 0)}%`;
  return (
    <View style={style}>
      <input
        type="range"
        className="seek-bar"
        aria-label={label}
        aria-valuetext={valueText}
        max={max}
        step="any"
        value={value}
        style={{
          color,
          backgroundImage: `linear-gradient(to right, ${color} ${played}, ${trackColor} ${played})`,
        }}
        onChange={(event) => onSeek(event.target.valueAsNumber)}
      />
    </View>
  );
}
