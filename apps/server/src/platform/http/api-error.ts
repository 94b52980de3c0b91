import { errorStatuses, type ErrorCode, type ErrorReply } from '@caesura/contract';

type Details = Omit<ErrorReply['error'], 'code' | 'message'>;

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  get status(): number {
    return errorStatuses[this.code];
  }

  get reply(): ErrorReply {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function notFound(thing: string): ApiError {
  return new ApiError('not_found', `There is no such ${thing}.`);
}
