import { createRequire } from 'node:module';
import { Tinypool } from 'tinypool';
import { minute } from '../platform/clock';
import type { LanguageResult, LanguageService, Speech } from './language-service';

/**
 * The engines that ship with the server. They run in child processes, which keeps them off the
 * event loop, lets a call that overruns be killed, and keeps eSpeak NG (GPL-3) a separate program.
 */
export function bundledLanguageService(processes: number): LanguageService {
  const speakers = new Tinypool({
    filename: createRequire(import.meta.url).resolve('#speech-process'),
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: 5 * minute,
  });
  return {
    speak: (request) =>
      speakers.run(request, { signal: AbortSignal.timeout(minute) }) as Promise<
        LanguageResult<Speech>
      >,
    close: () => speakers.destroy(),
  };
}
