import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface Child {
  /** Resolves when the output matches `readyPattern`, and rejects if the process exits first. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  getOutput(): string;
  stop(): Promise<void>;
}

interface ChildOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  readyPattern: RegExp;
  onOutput?: (text: string) => void;
}

export function startChild(
  command: string,
  args: string[],
  { readyPattern, onOutput, ...spawnOptions }: ChildOptions,
): Child {
  const child = spawn(command, args, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const terminate = (): boolean => child.kill('SIGTERM');
  process.once('exit', terminate);
  let output = '';

  const ready = new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        onOutput?.(text);
        if (readyPattern.test(output)) resolve();
      });
    }
    exited.then(
      () => reject(new Error(`${command} exited before it was ready:\n${output}`)),
      reject,
    );
  });

  return {
    ready,
    exited,
    getOutput: () => output,
    async stop() {
      process.off('exit', terminate);
      terminate();
      await exited;
    },
  };
}
