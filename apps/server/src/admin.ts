import { parseCommand, usage } from './features/admin/commands';
import { sendToRunningServer } from './features/admin/control-port';
import { systemClock } from './platform/clock';
import { FolderInUse } from './platform/database/embedded/folder-lock';
import { openDatabase } from './platform/database/open';
import { createLifetime } from './platform/lifetime';
import { createLog } from './platform/log';
import { exitWith } from './platform/operator-error';
import { readSettings } from './platform/settings';
import { projectRoot } from './project-root';

async function admin(args: string[]): Promise<string> {
  if (args.length === 0 || args.includes('--help')) return usage;
  const command = parseCommand(args);
  // This command serves nothing, so any HOST is fine.
  const settings = readSettings(process.env, { projectRoot, lan: true });
  const log = createLog(settings.LOG_LEVEL);
  const lifetime = createLifetime(log);
  try {
    const { db } = await openDatabase(settings, { lifetime, log, announce: console.log });
    return await command({ db, clock: systemClock });
  } catch (error) {
    if (error instanceof FolderInUse) return await sendToRunningServer(settings.DATA_DIR, args);
    throw error;
  } finally {
    await lifetime.close();
  }
}

admin(process.argv.slice(2)).then(console.log, exitWith);
