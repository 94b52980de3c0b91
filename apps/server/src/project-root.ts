import { fileURLToPath } from 'node:url';

/** The same from `src` and from the bundles in `dist`. */
export const projectRoot = fileURLToPath(new URL('../../..', import.meta.url));
