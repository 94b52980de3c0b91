import type { Restart } from './types';

/** React never asks again for a screen's code that once failed to arrive. */
export const restart: Restart = () => window.location.reload();
