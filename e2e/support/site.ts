import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Tokens } from '@caesura/contract';
import { findProgram, startTestServer, type TestServer } from '@caesura/server/testing';
import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { Visitor } from './visitor';

const webRoot = process.env.WEB_ROOT ?? resolve(import.meta.dirname, '../../apps/mobile/dist/web');

const flags = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  // Only the app itself then keeps audio from starting unasked.
  '--autoplay-policy=no-user-gesture-required',
];

interface VisitOptions extends BrowserContextOptions {
  /** Arrives signed in to this account. */
  as?: { tokens: Tokens };
}

interface Site {
  server: TestServer;
  /** Opens an address in a new browser profile of phone size. */
  visit(path: string, options?: VisitOptions): Promise<Visitor>;
}

/** The real server with the built web app, and Chromium, for the tests of one file. */
export function setUpSite(options: Parameters<typeof startTestServer>[0] = {}): Site {
  let browser: Browser;
  const site = { visit } as Site;

  beforeAll(async () => {
    if (!existsSync(webRoot)) throw new Error('Build the web app first: npm run build');
    site.server = await startTestServer({ ...options, webRoot });
    browser = await chromium.launch({ executablePath: findProgram('chromium'), args: flags });
  });

  afterAll(async () => {
    await browser?.close();
    await site.server?.stop();
  });

  async function visit(path: string, { as, ...device }: VisitOptions = {}) {
    const { url } = site.server;
    const localStorage = as ? [{ name: 'caesura.session', value: JSON.stringify(as.tokens) }] : [];
    const context = await browser.newContext({
      baseURL: url,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'UTC',
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
      ...device,
    });
    context.setDefaultTimeout(30_000);

    const faults: string[] = [];
    context.on('weberror', (fault) => faults.push(fault.error().message));
    context.on('request', (request) => {
      if (!request.url().startsWith(url)) faults.push(`Asked another host for ${request.url()}`);
    });
    onTestFinished(async () => {
      await context.close();
      expect(faults).toEqual([]);
    });
    return Visitor.arrive(context, path);
  }

  return site;
}
