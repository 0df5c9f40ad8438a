import 'tsx/cjs';

import type {ExpoConfig} from 'expo/config';

import {version} from '../../package.json';
import {colors} from './lib/theme';

// The two variants install side by side. Only development may use plain HTTP.
const development = process.env.APP_VARIANT === 'development';
const applicationId = development ? 'org.redevmap.app.dev' : 'org.redevmap.app';

const LOCATION_REASON =
  'Your location shows the projects near you. It never leaves this device.';

const config: ExpoConfig = {
  name: development ? 'Redev Map (dev)' : 'Redev Map',
  slug: 'redevmap',
  version,
  platforms: ['android', 'ios', 'web'],
  experiments: {reactCompiler: true},
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '정비사업 지도',
        NSLocationWhenInUseUsageDescription:
          '내 주변 사업을 보여 드리는 데 위치를 사용합니다. 위치는 기기 밖으로 나가지 않습니다.',
      },
      android: {app_name: '정비사업 지도'},
    },
  },
  ios: {
    bundleIdentifier: applicationId,
    userInterfaceStyle: 'light',
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: colors.navy,
    },
  },
  web: {name: 'Redevelopment Project Map', favicon: './assets/icon.png'},
  plugins: [
    // First, because a plugin listed earlier has the last word.
    ['../../expo-config-plugins/withoutUnusedAccess.ts', {development}],
    ['../../expo-config-plugins/withPlainHttpPolicy.ts', {development}],
    '../../expo-config-plugins/withOutsideMaps.ts',
    '../../expo-config-plugins/withLightTheme.ts',
    '@rnmapbox/maps',
    '@react-native-vector-icons/material-design-icons',
    'expo-background-task',
    ['expo-dev-client', {addGeneratedScheme: development}],
    ['expo-localization', {supportedLocales: ['en', 'ko']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {icon: './assets/notification.png', color: colors.accent},
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: colors.navy,
      },
    ],
  ],
};

export default config;
