import type { RequestListener } from 'node:http';
import Koa from 'koa';
import type { Needs } from '../services';
import type { Settings } from '../settings';
import { apiRouter, type Api } from './api-router';
import { errorReplies, noSuchRoute } from './replies';
import { webApp } from './web-app';

export function createApp(
  services: Needs<'clock' | 'log' | 'throttle'>,
  api: Api,
  { TRUSTED_PROXIES, webRoot }: Pick<Settings, 'TRUSTED_PROXIES' | 'webRoot'>,
): RequestListener {
  const router = apiRouter(services, api);
  const respond = new Koa({ proxy: TRUSTED_PROXIES > 0, maxIpsCount: TRUSTED_PROXIES })
    .use(errorReplies(services.log))
    .use(router.routes())
    .use(webApp(webRoot))
    .use(noSuchRoute(router))
    .on('error', (err: unknown) => services.log.debug({ err }, 'A connection broke'))
    .callback();
  return (request, response) => void respond(request, response);
}
