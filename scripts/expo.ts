import {execFileSync} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

export const APP = fileURLToPath(new URL('../src/frontend', import.meta.url));

export const resolveFromApp = createRequire(`${APP}/`).resolve;

/** Runs Expo's command line in the app's folder, without its online services. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  execFileSync(process.execPath, [resolveFromApp('expo/bin/cli'), ...args], {
    cwd: APP,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
  });
}
