import type { OperationName } from '@caesura/contract';
import { endpoints, type Access, type Endpoint } from '@caesura/contract/schemas';
import Router, { type RouterContext, type RouterMiddleware } from '@koa/router';
import { minute } from '../clock';
import type { Needs } from '../services';
import type { RateLimit } from '../throttle';
import { ApiError } from './api-error';
import type { Authenticate, Caller, FileReply, Handlers } from './handler';
import { checker, readJsonObject } from './input';
import { sendFile } from './send-file';

export interface Api {
  handlers: Handlers;
  authenticate: Authenticate;
  publicUrl: string | undefined;
}

const requestsByAddress: RateLimit = {
  name: 'requests',
  times: 6000,
  per: minute,
  perProcess: true,
};

/** One route for each endpoint of the contract: throttle, authenticate, check, handle, reply. */
export function apiRouter({ clock, throttle }: Needs<'clock' | 'throttle'>, api: Api): Router {
  function identify(ctx: RouterContext, access: Access, now: Date): Promise<Caller> | null {
    const header = ctx.get('Authorization');
    if (access === 'anyone' || (access === 'optional' && header === '')) return null;
    const token = /^Bearer (\S+)$/i.exec(header)?.[1];
    if (!token)
      throw new ApiError('unauthenticated', 'Sign in, and send the access token as a bearer.');
    return api.authenticate(token, now);
  }

  function route(name: OperationName, endpoint: Endpoint): RouterMiddleware {
    // The schemas that check the input are the ones that the handler's types were made from.
    const handle = api.handlers[name] as (request: object) => Promise<unknown>;
    const [checkParams, checkQuery, checkBody] = [
      endpoint.params,
      endpoint.query,
      endpoint.body,
    ].map((schema) => schema && checker(schema));
    return async (ctx) => {
      ctx.set('Cache-Control', 'no-store');
      const { ip } = ctx;
      const now = clock();
      await throttle.spend(requestsByAddress, ip);
      const reply = await handle({
        now,
        ip,
        origin: api.publicUrl ?? `${ctx.protocol}://${ctx.host}`,
        caller: await identify(ctx, endpoint.access, now),
        params: checkParams?.(ctx.params),
        query: checkQuery?.(ctx.query),
        body: checkBody?.(await readJsonObject(ctx)),
      });
      if (endpoint.file) return sendFile(ctx, reply as FileReply);
      ctx.status = endpoint.reply ? (endpoint.status ?? 200) : 204;
      if (endpoint.reply) ctx.body = reply;
    };
  }

  const router = new Router({ sensitive: true });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    router.register(path, [endpoint.method], route(name as OperationName, endpoint));
  }
  return router;
}
