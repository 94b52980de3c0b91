import { createHash, createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './files';
import type { Settings } from './settings';

/** One key for each purpose, so that a signature made for one is worthless for another. */
export type Keys = Record<'accessToken' | 'refreshToken' | 'code' | 'media', Uint8Array>;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function sign(key: Uint8Array, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
}

async function generatedSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret-key');
  if (!existsSync(path)) await writeDurably(path, randomToken());
  return readFile(path, 'utf8');
}

export async function loadKeys({ SECRET_KEY, DATA_DIR }: Settings): Promise<Keys> {
  const secret = SECRET_KEY ?? (await generatedSecret(DATA_DIR));
  const keyFor = (purpose: keyof Keys): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, 'caesura', purpose, 32));
  return {
    accessToken: keyFor('accessToken'),
    refreshToken: keyFor('refreshToken'),
    code: keyFor('code'),
    media: keyFor('media'),
  };
}
