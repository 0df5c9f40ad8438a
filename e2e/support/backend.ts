import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {
  CLI,
  KEYLESS_ENV,
  type ServerProcess,
  spawnServer,
} from '../../test/serverProcess';

const ENV = {...KEYLESS_ENV, EXPO_PUBLIC_MAPBOX_TOKEN: undefined};

/** Runs a backend command, and rejects with its output if it fails. */
export async function runCli(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [...CLI, ...args], {
    env: {...ENV, ...env},
  });
}

export function serve(
  out: string,
  env: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const args = [...CLI, 'serve', '--out', out, '--port', '0'];
  return spawnServer(process.execPath, args, {env: {...ENV, ...env}});
}
