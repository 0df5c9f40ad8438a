import {act, screen} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';
import {WebView} from 'react-native-webview';

import {install, openDetail, press, pressBack, wait} from '../testing/app';
import {SEOUL_ZONE} from '../testing/backend';
import {phone} from '../testing/phone';

// The library's JavaScript is real, down to the commands for its native view.
const mockCommands = {goBack: jest.fn(), injectJavaScript: jest.fn()};
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').requireNativeComponent('RNCWebView'),
  get Commands() {
    return mockCommands;
  },
}));

const NEXT = 'https://example.org/next';
const OTHER_SCHEMES = [
  'tel:02-120',
  'intent://x#Intent;end',
  'kakaomap://open',
  'javascript:alert(1)',
  'file:///x',
  'data:text/html,https://',
];

const page = () => screen.getByTestId('source-page');

function send(event: string, nativeEvent: object) {
  act(() =>
    page().props[event]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    }),
  );
  return wait();
}

beforeEach(async () => {
  await install();
  await openDetail(SEOUL_ZONE);
  await press(/Official source/, 'link');
});

test('only http and https load, and no other scheme reaches the system', async () => {
  expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({
    uri: SEOUL_ZONE.sourceUrl,
  });
  for (const url of [NEXT, 'http://example.org/', ...OTHER_SCHEMES])
    await send('onShouldStartLoadWithRequest', {url, lockIdentifier: 1});

  const answers =
    NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.calls;
  expect(answers.map(([allowed]) => allowed)).toEqual([
    true,
    true,
    ...OTHER_SCHEMES.map(() => false),
  ]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a new window opens in place, each time, if it is a web page', async () => {
  for (const targetUrl of [NEXT, ...OTHER_SCHEMES, NEXT])
    await send('onOpenWindow', {targetUrl});
  expect(
    mockCommands.injectJavaScript.mock.calls.map(([, script]) => script),
  ).toEqual(Array(2).fill(`location.assign("${NEXT}");`));
});

test('the title, Back and "Open in browser" follow the page', async () => {
  await send('onLoadingFinish', {
    url: NEXT,
    title: '공사 정보',
    canGoBack: true,
  });
  expect(screen.getByRole('heading', {name: '공사 정보'})).toBeOnTheScreen();
  await press('Open in browser');
  expect(phone.opened).toEqual([NEXT]);

  await press('Back');
  await pressBack();
  expect(mockCommands.goBack).toHaveBeenCalledTimes(2);
  await press('Close');
  expect(screen.queryByTestId('source-page')).toBeNull();
});

test('a page that fails can be retried', async () => {
  await send('onLoadingStart', {url: NEXT, title: '', canGoBack: true});
  await send('onHttpError', {url: NEXT, statusCode: 503});
  expect(screen.getByText("Couldn't load this page")).toBeOnTheScreen();
  await press('Retry');
  expect(screen.UNSAFE_getByType(WebView).props.source).toEqual({uri: NEXT});
});
