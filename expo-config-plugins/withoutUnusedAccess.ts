import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

/** Asked for by Expo's template, by a library, or by what it gets from Maven. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Remote push and the install referrer.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Icon badges, through ShortcutBadger.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Takes back what libraries ask for and the app never uses. */
const withoutUnusedAccess: ConfigPlugin<{development: boolean}> = (
  config,
  {development},
) => {
  // Every alert is local.
  const withoutPush = withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  const withIos = withInfoPlist(withoutPush, mod => {
    const info = mod.modResults;
    // The background task runs as "processing".
    info.UIBackgroundModes = info.UIBackgroundModes?.filter(
      mode => mode !== 'fetch',
    );
    if (!development) {
      delete info.NSBonjourServices;
      delete info.NSLocalNetworkUsageDescription;
    }
    return mod;
  });

  return AndroidConfig.Permissions.withBlockedPermissions(
    withIos,
    UNUSED_PERMISSIONS,
  );
};

export default withoutUnusedAccess;
