import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { writeDurably } from './files';
import type { FileReply } from './http/handler';

/** Files by key, such as `users/{userId}/…`. Keys are made by the server, never by a caller. */
export interface MediaStore {
  has(key: string): boolean;
  write(key: string, content: Uint8Array): Promise<void>;
  /** Removes every other file in the key's folder. */
  removeSiblings(key: string): Promise<void>;
  reply(key: string, cacheControl: string): FileReply;
}

export function diskMediaStore(root: string): MediaStore {
  return {
    has: (key) => existsSync(join(root, key)),
    write: (key, content) => writeDurably(join(root, key), content),
    async removeSiblings(key) {
      const folder = join(root, dirname(key));
      const siblings = (await readdir(folder)).filter((name) => name !== basename(key));
      await Promise.all(siblings.map((name) => rm(join(folder, name), { force: true })));
    },
    reply: (key, cacheControl) => ({ root, path: key, cacheControl }),
  };
}
