import type { Log } from './log';

/** Everything that must be closed at shutdown, closed in reverse order of opening. */
export interface Lifetime {
  onClose(close: () => unknown): void;
  /** Runs `task` at an interval, never twice at once. A failure is logged and tried next time. */
  every(interval: number, name: string, task: () => Promise<void>): void;
  close(): Promise<void>;
}

export function createLifetime(log: Log): Lifetime {
  const closers: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;

  async function closeAll(): Promise<void> {
    for (const close of closers.toReversed()) {
      try {
        await close();
      } catch (err) {
        log.error({ err }, 'A part failed to close');
      }
    }
  }

  return {
    onClose: (close) => void closers.push(close),
    every(interval, name, task) {
      let running: Promise<void> | undefined;
      const timer = setInterval(() => {
        running ??= task()
          .catch((err: unknown) => log.error({ err, task: name }, 'A periodic task failed'))
          .finally(() => (running = undefined));
      }, interval);
      closers.push(() => {
        clearInterval(timer);
        return running;
      });
    },
    close: () => (closing ??= closeAll()),
  };
}
