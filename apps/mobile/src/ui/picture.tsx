import type { Mood } from '@caesura/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/device/drawing';

type Scene = readonly [sky: string, sun: string, hills: string];

const scenes: Record<Mood, Scene> = {
  love: ['#EBC9BD', '#FBEDE0', '#9A4A43'],
  friendship: ['#EFD9AE', '#FCF4DF', '#A06F3C'],
  grief: ['#C3C7CC', '#E6E7E6', '#4E565F'],
  hope: ['#CFE0DF', '#FBEFC8', '#5A8578'],
  philosophy: ['#D9D3C4', '#F6F1E4', '#625F55'],
  night: ['#2E3A55', '#EFE3C0', '#111827'],
  nature: ['#D8E0C4', '#FAF5DC', '#4F6B42'],
  joy: ['#F5D98F', '#FFF8E1', '#C0722F'],
  longing: ['#D6C6D6', '#F8E6D8', '#63527A'],
  faith: ['#E6DCC0', '#FFFBEE', '#7C6C8F'],
  home: ['#E8CBA6', '#FBEFD9', '#7A4B32'],
  freedom: ['#BDD6E8', '#F8FAF4', '#3D6A8C'],
};

function Hills({ mood }: { mood: Mood }): ReactNode {
  const [sky, sun, hills] = scenes[mood];
  const paths = [
    { d: 'M0 0h160v100H0z', fill: sky },
    { d: 'M88 32a10 10 0 1 0 20 0 10 10 0 1 0-20 0', fill: sun },
    { d: 'M0 62c22-16 42-18 66-6s54 8 94-8v52H0z', fill: hills, opacity: 0.35 },
    { d: 'M0 70c30 8 54 4 80-4s52-6 80 6v28H0z', fill: hills, opacity: 0.55 },
    { d: 'M0 84c28-10 52-8 78 0s54 8 82 0v16H0z', fill: hills },
  ];
  return <Drawing viewBox="0 0 160 100" width="100%" height="100%" paths={paths} />;
}

interface PictureProps {
  url?: string | null;
  mood?: Mood;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Hills in the mood's colours stand in while the picture loads, and where there is none. */
export function Picture({ url, mood = 'philosophy', style, children }: PictureProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Hills mood={mood} />
        {url && <Image key={url} source={{ uri: url }} style={StyleSheet.absoluteFill} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
