import type { InputOf, OperationName, ReplyOf } from '@caesura/contract';
import type { endpoints } from '@caesura/contract/schemas';
import type { Membership } from '@caesura/domain';
import type { LocalDay } from '@caesura/domain/local-day';

/** The signed-in account, as it stands at the moment of the request. */
export interface Caller {
  id: string;
  sessionId: string;
  membership: Membership;
  today: LocalDay;
}

export interface Circumstances {
  now: Date;
  ip: string;
  /** Where the caller reaches this server; media addresses start with it. */
  origin: string;
}

export interface FileReply {
  root: string;
  path: string;
  cacheControl: string;
}

interface CallerBy {
  anyone: unknown;
  optional: { caller: Caller | null };
  account: { caller: Caller };
}

type Declared<Name extends OperationName> = (typeof endpoints)[Name];

export type RequestOf<Name extends OperationName> = InputOf<Name> &
  Circumstances &
  CallerBy[Declared<Name>['access']];

/** Gets checked input and returns the reply that the contract declares, or throws an ApiError. */
export type Handler<Name extends OperationName> = (
  request: RequestOf<Name>,
) => Promise<Declared<Name> extends { file: string } ? FileReply : ReplyOf<Name>>;

export type Handlers = { [Name in OperationName]: Handler<Name> };

/** Throws an ApiError unless the bearer token belongs to a running sign-in. */
export type Authenticate = (accessToken: string, now: Date) => Promise<Caller>;
