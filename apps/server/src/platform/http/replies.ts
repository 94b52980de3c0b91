import type Router from '@koa/router';
import type { RouterContext } from '@koa/router';
import type { Context, Middleware } from 'koa';
import { isConnectionLost } from '../database/database';
import type { Log } from '../log';
import { ApiError, notFound } from './api-error';

function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return isConnectionLost(error)
    ? new ApiError('unavailable', 'The database is unreachable. Try again shortly.')
    : new ApiError('internal_error', 'Something went wrong on the server.');
}

/** The route's pattern, never the address: that may hold a search or a signed ticket. */
function describe(ctx: Context): object {
  return { method: ctx.method, route: (ctx as RouterContext).routerPath, status: ctx.status };
}

/** Turns every failure into `{error: {code, message}}`, and logs the request. */
export function errorReplies(log: Log): Middleware {
  const logsRequests = log.isLevelEnabled('debug');
  return async (ctx, next) => {
    const startedAt = performance.now();
    ctx.set('X-Content-Type-Options', 'nosniff');
    try {
      await next();
    } catch (err) {
      const refusal = refusalFor(err);
      ctx.status = refusal.status;
      ctx.body = refusal.reply;
      ctx.type = 'json';
      ctx.set('Cache-Control', 'no-store');
      if (refusal.code === 'unauthenticated') ctx.set('WWW-Authenticate', 'Bearer');
      if (refusal.details.retryAfter) ctx.set('Retry-After', String(refusal.details.retryAfter));
      if (refusal !== err) log.error({ err, ...describe(ctx) }, 'A request failed');
    }
    if (logsRequests)
      log.debug({ ...describe(ctx), ms: Math.round(performance.now() - startedAt) }, 'Request');
  };
}

export function noSuchRoute(router: Router): Middleware {
  return (ctx) => {
    const allowed = router.match(ctx.path, ctx.method).path.flatMap(({ methods }) => methods);
    if (allowed.length === 0) throw notFound('route');
    ctx.set('Allow', allowed.join(', '));
    throw new ApiError('method_not_allowed', `This route takes ${allowed.join(', ')}.`);
  };
}
