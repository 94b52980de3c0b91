import { mkdir, open, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Schema } from 'joi';
import writeFileAtomic from 'write-file-atomic';
import { messageOf, OperatorError } from './operator-error';

/** After this returns, the file survives a power cut. Before, it is whole or absent. */
export async function writeDurably(path: string, content: Uint8Array | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFileAtomic(path, content as Buffer | string, { mode: 0o600 });
  if (process.platform === 'win32') return; // Folders cannot be synced there.
  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}

/** Reads a JSON file that an operator supplied, and names the place of any fault in it. */
export async function readCheckedJson<Content>(
  path: string,
  schema: Schema<Content>,
): Promise<Content> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return await schema.validateAsync(JSON.parse(text));
  } catch (error) {
    throw new OperatorError(`Cannot use ${path}: ${messageOf(error)}`);
  }
}
