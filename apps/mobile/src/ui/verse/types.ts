// What the phone's and the browser's way of setting a line have in common.

export interface HangingLineProps {
  text: string;
  language: string | null;
  size: number;
  /** In points, from the side on which the language begins. */
  indent: number;
  color: string;
}

export interface RulerProps {
  texts: readonly string[];
  language: string | null;
  /** Gets the width of each text on one row, in em. */
  onMeasure: (widths: number[]) => void;
}
