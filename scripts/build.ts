// Usage: tsx scripts/build.ts [server] [web]. Each is built only if its sources have changed.
import { exec } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { unlessCurrent } from './fingerprint.mjs';

const commonInputs = ['package-lock.json', 'packages', 'scripts/build.ts'];
const serverOutput = 'apps/server/dist';
const webOutput = 'apps/mobile/dist/web';

async function buildServer(): Promise<void> {
  console.log('Building the server…');
  const { dependencies } = JSON.parse(await readFile('apps/server/package.json', 'utf8')) as {
    dependencies: object;
  };
  await build({
    entryPoints: {
      main: 'apps/server/src/main.ts',
      admin: 'apps/server/src/admin.ts',
      'speech-process': 'apps/server/src/language/speech-process.ts',
    },
    outdir: serverOutput,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => !name.startsWith('@caesura/')),
  });
}

/** Compressed once here, at the highest level, and never while serving. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

/** Expo lists every file that it writes, so its output is shown only if it fails. */
async function exportWebApp(): Promise<void> {
  process.stdout.write('Building the web app, which takes a minute or two');
  const progress = setInterval(() => process.stdout.write('.'), 2000);
  try {
    await promisify(exec)('npm run --silent build:web --workspace apps/mobile', {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  } finally {
    clearInterval(progress);
    console.log();
  }
}

async function buildWeb(): Promise<void> {
  await rm(webOutput, { recursive: true, force: true });
  await exportWebApp();
  const files = await readdir(webOutput, { recursive: true });
  await Promise.all(
    files
      .filter((file) => /\.(?:js|css|html|json|svg|ttf)$/.test(file))
      .map((file) => precompress(join(webOutput, file))),
  );
}

if (process.argv.includes('server')) {
  await unlessCurrent(
    join(serverOutput, '.fingerprint'),
    [...commonInputs, 'apps/server'],
    buildServer,
  );
}
if (process.argv.includes('web')) {
  await unlessCurrent(join(webOutput, '.fingerprint'), [...commonInputs, 'apps/mobile'], buildWeb);
}
