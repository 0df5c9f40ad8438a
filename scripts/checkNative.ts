// Bundles the app for both phones, and checks the projects that prebuild makes.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {checkAndroid} from './checkNativeAndroid';
import {checkIos} from './checkNativeIos';
import {APP, expo} from './expo';

const VARIANTS = {
  production: {id: 'org.redevmap.app', development: false},
  development: {id: 'org.redevmap.app.dev', development: true},
};

const ROOT = resolve(APP, '../..');

/** Prebuild writes into the app's folder, where a developer's own build may be. */
function copyApp(to: string): string {
  const app = join(to, 'src/frontend');
  mkdirSync(app, {recursive: true});
  for (const name of ['app.config.ts', 'package.json', 'assets', 'lib'])
    cpSync(join(APP, name), join(app, name), {recursive: true});
  for (const name of ['package.json', 'expo-config-plugins', 'src/domain'])
    cpSync(join(ROOT, name), join(to, name), {recursive: true});
  symlinkSync(join(ROOT, 'node_modules'), join(to, 'node_modules'), 'junction');
  return app;
}

function checkBundles(out: string): void {
  const platforms = ['android', 'ios'];
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform !== 'linux' || process.arch === 'x64';
  expo([
    'export',
    ...platforms.flatMap(platform => ['--platform', platform]),
    ...['--output-dir', out],
    ...(bytecode ? [] : ['--no-bytecode']),
  ]);
  for (const platform of platforms) {
    const bundles = readdirSync(join(out, '_expo/static/js', platform));
    assert.equal(bundles.length, 1, `One bundle for ${platform}`);
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'redevmap-native-'));
try {
  for (const [name, variant] of Object.entries(VARIANTS)) {
    const app = copyApp(join(scratch, name));
    expo(['prebuild', app, '--no-install'], {APP_VARIANT: name, CI: '1'});
    await checkAndroid(app, variant);
    checkIos(app, variant);
    console.log(`The ${name} projects ask for nothing more than they use.`);
  }
  checkBundles(join(scratch, 'bundles'));
  console.log('The Android and iOS bundles build.');
} finally {
  rmSync(scratch, {recursive: true, force: true});
}
