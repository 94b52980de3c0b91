/** Every error code, with the HTTP status that it comes with. */
export const errorStatuses = {
  invalid_request: 400,
  malformed_json: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  wrong_code: 401,
  session_ended: 401,
  not_yours: 403,
  premium_required: 403,
  link_expired: 403,
  not_found: 404,
  no_account: 404,
  method_not_allowed: 405,
  email_taken: 409,
  password_already_set: 409,
  revision_conflict: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  incomplete_poem: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;
