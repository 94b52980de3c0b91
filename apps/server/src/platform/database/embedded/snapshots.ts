import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { writeDurably } from '../../files';

export interface Snapshot {
  path: string;
  takenAt: Date;
}

const snapshotsKept = 3;
const snapshotName = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)\.tar\.gz$/;

/** A moment as part of a file's name. */
export function stamp(moment: Date): string {
  return moment.toISOString().replaceAll(':', '-');
}

/** Newest first. */
export async function listSnapshots(dataDir: string): Promise<Snapshot[]> {
  const folder = join(dataDir, 'snapshots');
  const names = existsSync(folder) ? await readdir(folder) : [];
  return names
    .filter((name) => snapshotName.test(name))
    .sort()
    .reverse()
    .map((name) => ({
      path: join(folder, name),
      takenAt: new Date(name.replace(snapshotName, '$1:$2:$3')),
    }));
}

export async function saveSnapshot(dataDir: string, archive: Blob, takenAt: Date): Promise<void> {
  const compressed = await promisify(gzip)(await archive.arrayBuffer(), {
    level: constants.Z_BEST_SPEED,
  });
  await writeDurably(join(dataDir, 'snapshots', `${stamp(takenAt)}.tar.gz`), compressed);
  const outdated = (await listSnapshots(dataDir)).slice(snapshotsKept);
  await Promise.all(outdated.map(({ path }) => rm(path)));
}

export async function readSnapshot({ path }: Snapshot): Promise<Blob> {
  return new Blob([await promisify(gunzip)(await readFile(path))]);
}
