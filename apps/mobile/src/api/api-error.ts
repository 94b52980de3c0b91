import type { ErrorCode, ErrorReply } from '@caesura/contract';

/** `unreachable` is the app's own: no answer came, or none in time. */
export type FailureCode = ErrorCode | 'unreachable';

type Details = Partial<Omit<ErrorReply['error'], 'code'>>;

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? code);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The server said nothing about the request itself, so asking again may well work. */
export function isOutage(error: unknown): boolean {
  return failedWith(error, 'unreachable', 'unavailable', 'internal_error');
}
