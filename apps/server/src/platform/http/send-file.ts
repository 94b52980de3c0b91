import type { Context } from 'koa';
import send from 'send';
import { ApiError, notFound } from './api-error';
import type { FileReply } from './handler';

interface SendError extends Error {
  status?: number;
  headers?: Record<string, string>;
}

function refusalFor(error: SendError): Error {
  switch (error.status) {
    case 404:
      return notFound('file');
    case 412:
      return new ApiError(
        'invalid_request',
        'The file does not meet the If-Match or If-Unmodified-Since header.',
      );
    case 416:
      return new ApiError('range_not_satisfiable', 'The Range lies outside the file.');
    default:
      return error;
  }
}

/** Streams a file, with Range and conditional requests. */
export function sendFile(ctx: Context, { root, path, cacheControl }: FileReply): Promise<void> {
  return new Promise((resolve, reject) => {
    ctx.status = 200;
    ctx.respond = false;
    ctx.res.once('close', resolve);
    send(ctx.req, path, { root, index: false, cacheControl: false })
      .on('headers', () => ctx.set('Cache-Control', cacheControl))
      .on('error', (error: SendError) => {
        if (ctx.headerSent) ctx.res.destroy();
        ctx.respond = true;
        ctx.set(error.headers ?? {});
        reject(refusalFor(error));
      })
      .pipe(ctx.res);
  });
}
