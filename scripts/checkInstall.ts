import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {spawnServer} from '../test/serverProcess';
import {checkProduct} from './checkProduct';
import {ROOT} from './ensureInstalled.js';

// Installs the product outside the checkout, as an operator would, and uses it.
// `npm run check:install -- pack` tries one way alone.
const scratch = mkdtempSync(join(tmpdir(), 'redevmap-install-'));

function run(cwd: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

function packed(): string {
  const name = run(ROOT, 'npm', 'pack', '-s', '--pack-destination', scratch);
  return join(scratch, name);
}

/** A repository of the working tree, so that uncommitted changes count too. */
function gitUrl(): string {
  const repo = join(scratch, 'repo');
  const files = run(ROOT, 'git', 'ls-files', '-zco', '--exclude-standard');
  for (const file of files.split('\0')) {
    if (file && existsSync(join(ROOT, file))) {
      cpSync(join(ROOT, file), join(repo, file));
    }
  }
  const identity = ['-c', 'user.name=check', '-c', 'user.email=check@invalid'];
  run(repo, 'git', 'init', '-q');
  run(repo, 'git', 'add', '-A');
  run(repo, 'git', ...identity, 'commit', '-qm', 'Check', '--no-gpg-sign');
  return `git+${pathToFileURL(repo)}`;
}

async function check(way: string, source: string): Promise<void> {
  const project = join(scratch, way);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{"private": true}');
  run(project, 'npm', 'install', '--no-audit', '--no-fund', source);

  const modules = join(project, 'node_modules');
  const phoneOnly = readdirSync(modules).filter(name =>
    /^@?(react|expo)\b/.test(name),
  );
  assert.deepEqual(phoneOnly, [], 'The backend pulled in React Native');

  const server = await spawnServer(
    join(modules, '.bin', 'redevmap'),
    ['start', '--port', '0'],
    {cwd: project},
  );
  try {
    await checkProduct(server.url, join(project, 'out', 'sample', 'public'));
  } finally {
    assert.equal(await server.stop(), 0, server.stderr());
  }
  console.log(`Installed from ${way}: redevmap start runs the whole product.`);
}

const SOURCES = {pack: packed, git: gitUrl};
const [only] = process.argv.slice(2);
try {
  assert(!only || only in SOURCES, 'Give "pack", "git" or nothing');
  for (const [way, source] of Object.entries(SOURCES)) {
    if (!only || only === way) await check(way, source());
  }
} finally {
  rmSync(scratch, {recursive: true, force: true});
}
