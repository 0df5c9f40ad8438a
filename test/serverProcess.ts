import {type ChildProcess, spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

/** Node's arguments for running the command line from its sources. */
export const CLI = [
  '--import',
  import.meta.resolve?.('tsx') ?? 'tsx',
  fileURLToPath(new URL('../src/backend/cli.ts', import.meta.url)),
];

/** The environment without provider keys, so that nothing calls a real feed. */
export const KEYLESS_ENV = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.endsWith('_API_KEY')),
);

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  stderr(): string;
  /** Asks it to stop, and gives its exit code. */
  stop(): Promise<number | null>;
};

/** Starts a server and waits until it prints its address. */
export async function spawnServer(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<ServerProcess> {
  const child = spawn(command, args, {
    env: KEYLESS_ENV,
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let stdout = '';
  let stderr = '';
  child.stderr.setEncoding('utf8').on('data', text => (stderr += text));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', text => {
      const address = /(http:\/\/\S+)\n/.exec((stdout += text))?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`It exited:\n${stderr}`)), reject);
  });

  return {
    url,
    child,
    stderr: () => stderr,
    async stop() {
      child.kill('SIGTERM');
      return (await exited)[0];
    },
  };
}
