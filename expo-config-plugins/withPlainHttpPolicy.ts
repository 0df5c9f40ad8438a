import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

/** Seoul serves site photos from here, over plain HTTP. */
const PHOTO_HOST = 'pmis.eseoul.go.kr';

/** Allows plain HTTP for the photos alone; in development, for any host. */
const withPlainHttpPolicy: ConfigPlugin<{development: boolean}> = (
  config,
  {development},
) => {
  const withIos = withInfoPlist(config, mod => {
    mod.modResults.NSAppTransportSecurity = development
      ? {NSAllowsArbitraryLoads: true}
      : {
          NSAllowsArbitraryLoads: false,
          NSExceptionDomains: {
            [PHOTO_HOST]: {NSExceptionAllowsInsecureHTTPLoads: true},
          },
        };
    return mod;
  });

  const withManifest = withAndroidManifest(withIos, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$['android:networkSecurityConfig'] =
      '@xml/network_security_config';
    return mod;
  });

  return withDangerousMod(withManifest, [
    'android',
    async mod => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(folder, {recursive: true});
      await writeFile(
        join(folder, 'network_security_config.xml'),
        `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${development}" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${PHOTO_HOST}</domain>
  </domain-config>
</network-security-config>
`,
      );
      return mod;
    },
  ]);
};

export default withPlainHttpPolicy;
