import type { UsePageTitle } from './types';

/** Only a browser tab has a title. */
export const usePageTitle: UsePageTitle = () => undefined;
