// Runs before anything is installed, so it uses nothing but Node.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, realpathSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = resolve(fileURLToPath(new URL('..', import.meta.url)));

/** Flags of an outer npm, as in `npm i -g`, that would misdirect an inner one. */
const OUTER_FLAGS =
  /^npm_config_(global|location|prefix|dry_run|json|omit|workspaces?)$/i;

/**
 * Runs a step in the checkout, and exits if it fails. Its output goes to
 * standard error, because `npm pack` prints its result on standard output.
 * @param {string} command
 * @param {string[]} args
 */
export function runStep(command, args) {
  const {status, error} = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 2, 2],
    shell: command === 'npm' && process.platform === 'win32',
    env: Object.fromEntries(
      Object.entries(process.env).filter(([name]) => !OUTER_FLAGS.test(name)),
    ),
  });
  if (status === 0) return;
  console.error(error?.message ?? `Failed: ${command} ${args.join(' ')}`);
  process.exit(status ?? 1);
}

/**
 * @param {string} lockfile
 * @returns {Record<string, {version?: string, optional?: boolean, devOptional?: boolean}>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

/**
 * Whether `root` has every package of its lockfile, at that version.
 * @param {string} root
 */
export function isInstalled(root) {
  // npm writes this record last, so an interrupted install has none.
  const record = join(root, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, {version, optional, devOptional}]) =>
      !path.includes('node_modules/') ||
      ((optional || devOptional) && !installed[path]) ||
      (installed[path]?.version === version && existsSync(join(root, path))),
  );
}

export function ensureInstalled() {
  if (isInstalled(ROOT)) return;
  console.error('Installing dependencies. This takes a few minutes at most.');
  const fresh = !existsSync(join(ROOT, 'node_modules'));
  runStep('npm', [
    ...(fresh ? ['ci'] : ['install', '--no-save']),
    '--include=dev',
    '--no-audit',
    '--no-fund',
  ]);
}

/** Installs what is missing, then builds what has changed. */
export function ensureBuilt() {
  ensureInstalled();
  runStep(process.execPath, ['--import', 'tsx', 'scripts/build.ts']);
}

const [, entry] = process.argv;
if (entry && realpathSync(entry) === fileURLToPath(import.meta.url)) {
  ensureInstalled();
}
