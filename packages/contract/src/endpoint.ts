import type { ObjectSchema, Schema } from 'joi';
import type { ErrorCode } from './errors';

/** `anyone` ignores the bearer token, `optional` checks it if sent, `account` requires it. */
export type Access = 'anyone' | 'optional' | 'account';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** In OpenAPI's form: `/poems/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: ObjectSchema;
  query?: ObjectSchema;
  body?: ObjectSchema;
  /** A JSON reply. With neither this nor `file`, the answer is 204. */
  reply?: Schema;
  /** The media type of a file reply. */
  file?: string;
  status?: 201;
  /** Refusals beyond those that any call can meet. */
  errors?: readonly ErrorCode[];
}
