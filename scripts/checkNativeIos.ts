import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

import {OUTSIDE_MAPS, PHOTO_HOST, type Variant} from './checkNativeExpected';

const {IOSConfig} = plugins;

function readPlist(path: string | null): Record<string, unknown> {
  assert.ok(path, 'Prebuild left out a property list');
  const {parse} = (plist as {default?: typeof plist}).default ?? plist;
  // The parser's objects have no prototype, which a strict comparison minds.
  return structuredClone(parse(readFileSync(path, 'utf8')));
}

export function checkIos(app: string, {id, development}: Variant): void {
  const info = readPlist(IOSConfig.Paths.getInfoPlistPath(app));

  assert.deepEqual(
    Object.keys(info)
      .filter(key => /UsageDescription$|^NSBonjour/.test(key))
      .sort(),
    [
      ...(development
        ? ['NSBonjourServices', 'NSLocalNetworkUsageDescription']
        : []),
      'NSLocationWhenInUseUsageDescription',
    ],
  );
  assert.deepEqual(
    readPlist(IOSConfig.Entitlements.getEntitlementsPath(app)),
    {},
  );
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.deepEqual(info.LSApplicationQueriesSchemes, OUTSIDE_MAPS);
  assert.deepEqual(
    info.NSAppTransportSecurity,
    development
      ? {NSAllowsArbitraryLoads: true}
      : {
          NSAllowsArbitraryLoads: false,
          NSExceptionDomains: {
            [PHOTO_HOST]: {NSExceptionAllowsInsecureHTTPLoads: true},
          },
        },
  );
  assert.equal(info.UIUserInterfaceStyle, 'Light');
  assert.equal(
    IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(app),
    id,
  );
}
