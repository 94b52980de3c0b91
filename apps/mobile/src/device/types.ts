// What each phone module and its `.web` twin must both provide.
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Holds the session. On the web, several tabs share it. */
export interface Vault {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
  /** Reports what another tab writes. */
  watch(listener: (value: string | null) => void): void;
  /** Runs a task while no other tab runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Reports whether there is a network, now and at each change. Returns a way to stop. */
export type WatchNetwork = (listener: (isOnline: boolean) => void) => () => void;

export type FontName = 'Literata_400Regular' | 'Literata_400Regular_Italic' | 'Literata_500Medium';

export interface Fonts {
  load(): Promise<void>;
  family(name: FontName): string;
}

export interface ChromeLook {
  /** Null leaves the choice to the device. */
  scheme: 'light' | 'dark' | null;
  background: string;
  accent: string;
}

/** Colours what lies outside the app's own views: keyboard, scroll bars, the window behind. */
export type PaintChrome = (look: ChromeLook) => void;

export type UsePageTitle = (title: string) => void;

/** While `isGuarded`, the browser's own ways out must ask first. `ask` gets the way to go on. */
export type UseBrowserExitGuard = (isGuarded: boolean, ask: (leave: () => void) => void) => void;

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Pulling down, on a phone. */
  onRefresh?: () => Promise<unknown>;
}

export interface DrawingProps {
  viewBox: string;
  width: number | '100%';
  height: number | '100%';
  paths: readonly { d: string; fill?: string; stroke?: string; opacity?: number }[];
  strokeWidth?: number;
}

export interface SeekBarProps {
  label: string;
  value: number;
  valueText: string;
  max: number;
  color: string;
  trackColor: string;
  style?: StyleProp<ViewStyle>;
  onSeek: (value: number) => void;
}
