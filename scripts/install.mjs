import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { unlessCurrent } from './fingerprint.mjs';

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Caesura needs Node 20.19 or later. This is ${process.version}.`);
  process.exit(1);
}

await unlessCurrent('node_modules/.fingerprint', ['package-lock.json'], () => {
  console.log('Installing packages…');
  // `ci` would empty node_modules under a running server. Every package ships its binaries, so no
  // install script is needed.
  const verb = existsSync('node_modules') ? 'install --no-save' : 'ci';
  const { status } = spawnSync(`npm ${verb} --include=dev --ignore-scripts`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
});
