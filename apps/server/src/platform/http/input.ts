import type { Schema, ValidationOptions } from 'joi';
import type { Context } from 'koa';
import getRawBody from 'raw-body';
import { ApiError } from './api-error';

/** Room for the longest poem with every character written as a JSON escape. */
const maxBodyBytes = 512 * 1024;
const utf8 = new TextDecoder('utf-8', { fatal: true });
const plainLabels: ValidationOptions = { errors: { wrap: { label: false } } };

async function readBytes(ctx: Context): Promise<Buffer> {
  try {
    return await getRawBody(ctx.req, { limit: maxBodyBytes, length: ctx.request.length });
  } catch (error) {
    // A client that is still sending would otherwise see a broken pipe and not the reply.
    ctx.req.resume();
    throw (error as getRawBody.RawBodyError).type === 'entity.too.large'
      ? new ApiError('body_too_large', `The request body must be at most ${maxBodyBytes} bytes.`)
      : new ApiError('malformed_json', 'The request body ended early.');
  }
}

export async function readJsonObject(ctx: Context): Promise<object> {
  if (ctx.request.type.trim().toLowerCase() !== 'application/json' || ctx.get('Content-Encoding')) {
    throw new ApiError(
      'unsupported_media_type',
      'Send uncompressed JSON with Content-Type: application/json.',
    );
  }
  const bytes = await readBytes(ctx);
  let body: unknown;
  try {
    body = JSON.parse(utf8.decode(bytes));
  } catch (error) {
    const expected = error instanceof SyntaxError ? 'JSON' : 'UTF-8';
    throw new ApiError('malformed_json', `The request body is not valid ${expected}.`);
  }
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw new ApiError('invalid_request', 'The request body must be a JSON object.');
}

/** Returns a function that gives the input in its standard form, or names the field at fault. */
export function checker(schema: Schema): (input: unknown) => unknown {
  const prepared = schema.prefs(plainLabels);
  return (input) => {
    const result = prepared.validate(input);
    if (!result.error) return result.value as unknown;
    const field = result.error.details[0]?.path.join('.');
    throw new ApiError('invalid_request', `${result.error.message}.`, { field });
  };
}
