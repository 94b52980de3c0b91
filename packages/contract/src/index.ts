// What the app imports. Nothing reachable from here loads joi.
export * from './errors';
export * from './generated/routes';
export type * from './generated/types';
export type * from './operations';
