import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

export interface Launched {
  child: ChildProcess;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a program and waits until it prints `ready`. */
export function launch(
  command: string,
  args: string[],
  ready: RegExp,
  options: SpawnOptions = {},
): Promise<Launched> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = new Promise((resolve) => child.once('close', resolve));
  let output = '';
  const launched: Launched = {
    child,
    output: () => output,
    async stop(signal = 'SIGINT') {
      child.kill(signal);
      await closed;
    },
  };
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        if (ready.test(output)) resolve(launched);
      });
    }
    child.once('error', reject);
    void closed.then(() =>
      reject(new Error(`${command} ended with ${child.exitCode}:\n${output}`)),
    );
  });
}
