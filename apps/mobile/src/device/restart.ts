import type { Restart } from './types';

export const restart: Restart = (renderAgain) => void renderAgain();
