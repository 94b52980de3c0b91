// Plain JavaScript, like install.mjs: both run before anything is installed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const generated = /^(?:\..*|node_modules|dist|ios|android|expo-env\.d\.ts|.*\.test\.tsx?)$/;

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .filter((name) => !generated.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Runs `make` unless `stampFile` shows that it has run on these very inputs.
 * @param {string} stampFile @param {string[]} inputs @param {() => unknown} make
 */
export async function unlessCurrent(stampFile, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  await make();
  writeFileSync(stampFile, fingerprint);
}
