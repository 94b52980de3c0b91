import type { Operations } from './generated/types';

export type OperationName = keyof Operations;

/** The path parameters, query and body that an operation takes. */
export type InputOf<Name extends OperationName> = Omit<Operations[Name], 'reply'>;

export type ReplyOf<Name extends OperationName> = Operations[Name] extends { reply: infer Reply }
  ? Reply
  : void;
