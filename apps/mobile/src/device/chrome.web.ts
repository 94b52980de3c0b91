import type { PaintChrome } from './types';
import './chrome.css';

export const paintChrome: PaintChrome = ({ scheme, background, accent }) => {
  const { style } = document.documentElement;
  style.colorScheme = scheme ?? 'light dark';
  style.setProperty('--accent', accent);
  document.body.style.background = background;
};
