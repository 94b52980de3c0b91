import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Plain sentences for the person at the terminal. */
export type Announce = (message: string) => void;

// Drivers hang rows, parameters and connection options on their errors; none of that is logged.
function describeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** JSON lines, on standard error unless `output` is given. */
export function createLog(level: string, output: DestinationStream = destination(2)): Log {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    output,
  );
}
