/** Published as ES modules only, so Babel has to convert them. */
const ES_MODULES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@shopify',
  '@formatjs',
  '@mapbox',
  '@maplibre',
  'intl-messageformat',
  'react-intl',
  'react-error-boundary',
];

const SOURCE = '\\.[jt]sx?$';

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Watch plugins are no option of a project.
  const {watchPlugins, ...options} = preset;
  return {
    ...options,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    transform: {
      ...preset.transform,
      // As Metro builds the app.
      [SOURCE]: [
        'babel-jest',
        {
          caller: {
            ...preset.transform[SOURCE][1].caller,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The source, as Metro takes it: Babel finds no worklets in the build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@rnmapbox/maps/setup-jest',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    modulePathIgnorePatterns: ['<rootDir>/(android|ios)/'],
  };
}

module.exports = {
  // The first test of a fresh clone waits for Babel.
  testTimeout: 180_000,
  projects: [
    project('ios', ['<rootDir>/**/*.test.ts?(x)']),
    // Only where the code or a library differs by platform.
    project('android', [
      '<rootDir>/**/{MapCanvas,SiteLinkRows,Source}.test.tsx',
    ]),
  ],
};
