import type { UseBrowserExitGuard } from './types';

/** On a phone every way out passes through the navigator. */
export const useBrowserExitGuard: UseBrowserExitGuard = () => undefined;
