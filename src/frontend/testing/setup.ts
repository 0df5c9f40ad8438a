import {format} from 'node:util';
import {AppState, BackHandler, NativeModules} from 'react-native';

import '../../../test/seed';
import {backend} from './backend';
import * as mockNative from './nativeModules';
import {resetPhone} from './phone';

jest.mock('expo-application', () => ({applicationId: 'org.redevmap.app'}));
jest.mock('expo-background-task', () => mockNative.backgroundTask);
jest.mock('expo-clipboard', () => mockNative.clipboard);
jest.mock('expo-linking', () => mockNative.linking);
jest.mock('expo-localization', () => mockNative.localization);
jest.mock('expo-location', () => mockNative.location);
jest.mock('expo-notifications', () => mockNative.notifications);
jest.mock('expo-task-manager', () => mockNative.taskManager);
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(100),
  };
});

NativeModules.RNCWebViewModule = {shouldStartLoadWithLockIdentifier: jest.fn()};
// The library's own set-up lacks these two.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

AppState.addEventListener = mockNative.appState;
BackHandler.addEventListener = mockNative.backHandler;

let complaints: string[];

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2026-04-10T12:00:00+09:00')});
  resetPhone();
  backend.reset();
  globalThis.fetch = backend.fetch;

  complaints = [];
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => complaints.push(format(...args)));
  }
});

// A warning from React or a library fails the test that caused it.
afterEach(() => expect(complaints).toEqual([]));
