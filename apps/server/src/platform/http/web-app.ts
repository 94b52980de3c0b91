import { extname } from 'node:path';
import { send } from '@koa/send';
import type { Context, Middleware } from 'koa';

const year = 365 * 24 * 60 * 60 * 1000;
const hasContentHash = /[.-][0-9a-f]{32}[.@]/;

async function serve(ctx: Context, root: string, path: string): Promise<boolean> {
  const immutable = hasContentHash.test(path);
  try {
    await send(ctx, path, { root, immutable, maxage: immutable ? year : 0 });
  } catch (error) {
    if (((error as { status?: number }).status ?? 500) >= 500) throw error;
    return false;
  }
  ctx.vary('Accept-Encoding');
  return true;
}

/** Serves the exported web app. A browser that asks for one of the app's routes gets its page. */
export function webApp(root: string): Middleware {
  return async (ctx, next) => {
    if (ctx.method === 'GET' || ctx.method === 'HEAD') {
      const isPage =
        ctx.path === '/' || (extname(ctx.path) === '' && ctx.get('Accept').includes('text/html'));
      if (isPage) ctx.set({ 'X-Frame-Options': 'DENY', 'Referrer-Policy': 'same-origin' });
      if (await serve(ctx, root, isPage ? '/index.html' : ctx.path)) return;
    }
    await next();
  };
}
