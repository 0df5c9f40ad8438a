import plugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {
  ANDROID_PERMISSIONS,
  OUTSIDE_MAPS,
  PHOTO_HOST,
  type Variant,
} from './checkNativeExpected';
import {APP, resolveFromApp} from './expo';

const {AndroidConfig, XML} = plugins;
const {getMainApplicationOrThrow, readAndroidManifestAsync} =
  AndroidConfig.Manifest;

function autolinking(command: string) {
  const cli = resolveFromApp('expo/bin/autolinking');
  const args = [cli, command, '--platform', 'android', '--json'];
  return JSON.parse(
    execFileSync(process.execPath, args, {cwd: APP, encoding: 'utf8'}),
  );
}

/** The manifests of the linked libraries, which Gradle merges into the app's. */
function libraryManifests(): string[] {
  type Project = {sourceDir: string};
  const modules: {projects: Project[]}[] = autolinking('resolve').modules;
  const others: {platforms: {android?: Project}}[] = Object.values(
    autolinking('react-native-config').dependencies,
  );
  return [
    ...modules.flatMap(({projects}) => projects),
    ...others.flatMap(({platforms}) => platforms.android ?? []),
  ].flatMap(({sourceDir}) =>
    readdirSync(sourceDir, {recursive: true, encoding: 'utf8'})
      .filter(path => /^src.main.AndroidManifest\w*\.xml$/.test(path))
      .map(path => join(sourceDir, path)),
  );
}

async function mergedPermissions(own: string): Promise<string[]> {
  const files = await Promise.all(
    [own, ...libraryManifests()].map(readAndroidManifestAsync),
  );
  const entries = files.flatMap(({manifest}) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(entries.map(({$}) => $['android:name']));
  for (const {$} of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

export async function checkAndroid(
  app: string,
  {id, development}: Variant,
): Promise<void> {
  const main = join(app, 'android/app/src/main');
  const path = join(main, 'AndroidManifest.xml');
  const file = await readAndroidManifestAsync(path);

  assert.deepEqual(await mergedPermissions(path), ANDROID_PERMISSIONS);

  const schemes = file.manifest.queries
    .flatMap(({intent}) => intent ?? [])
    .flatMap(({data}) => data ?? [])
    .map(({$}) => $['android:scheme']);
  assert.deepEqual(schemes.sort(), ['https', ...OUTSIDE_MAPS]);

  assert.equal(
    getMainApplicationOrThrow(file).$['android:networkSecurityConfig'],
    '@xml/network_security_config',
  );
  const policy = await XML.readXMLAsync({
    path: join(main, 'res/xml/network_security_config.xml'),
  });
  assert.deepEqual(JSON.parse(JSON.stringify(policy)), {
    'network-security-config': {
      'base-config': [{$: {cleartextTrafficPermitted: String(development)}}],
      'domain-config': [
        {
          $: {cleartextTrafficPermitted: 'true'},
          domain: [{_: PHOTO_HOST, $: {includeSubdomains: 'false'}}],
        },
      ],
    },
  });

  const gradle = readFileSync(join(app, 'android/app/build.gradle'), 'utf8');
  assert.equal(/applicationId '(.+)'/.exec(gradle)?.[1], id);
  assert.doesNotMatch(
    readFileSync(join(main, 'res/values/styles.xml'), 'utf8'),
    /DayNight/,
  );
}
