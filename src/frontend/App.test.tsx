import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import * as Facts from './screens/Detail/ZoneFacts';
import * as List from './screens/List/ProjectList';
import {
  install,
  launch,
  leaveAndReturn,
  openDetail,
  openTab,
  press,
  pressBack,
  rowNames,
  tapNotice,
  wait,
} from './testing/app';
import {PROJECTS, SEOUL_ZONE, WORK} from './testing/backend';
import {featuresOf, loadMap, moves} from './testing/map';
import {phone} from './testing/phone';

const DISCLAIMER =
  /not an official government app.*no tie to any agency.*inaccurate or out of date.*Check official sources/;

describe('first launch', () => {
  test('check 1: the disclaimer comes first, then markers of all three datasets', async () => {
    await launch();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(phone.location.asked).toBe(0);

    await press('I understand');
    await loadMap();
    expect(phone.location.asked).toBe(1);
    expect(
      featuresOf('projects')
        .map(({geometry}) => geometry.coordinates)
        .sort(),
    ).toEqual(PROJECTS.map(({lng, lat}) => [lng, lat]).sort());
  });

  test('Back, a relaunch and a notification do not get past the disclaimer', async () => {
    await launch();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await pressBack();
    await tapNotice({data: {district: '마포구'}});
    await launch();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect(screen.queryByText('List')).toBeNull();

    await press('I understand');
    expect(rowNames()).toEqual([WORK.name]);
  });

  test('neither question is asked again', async () => {
    await install();
    await launch();
    expect(screen.queryByText(DISCLAIMER)).toBeNull();
    expect(phone.location.asked).toBe(1);
  });
});

describe('location', () => {
  const locateButton = () => screen.queryByLabelText('Go to my location');

  test('when allowed, the map goes to the user', async () => {
    phone.location.onAsk = 'allow';
    await install();
    await loadMap();
    expect(featuresOf('user')).toHaveLength(1);
    expect(moves().at(-1)?.center.lng).toBeCloseTo(phone.position.lng);
  });

  test('when declined, "near me" is disabled and leads to the settings', async () => {
    await install();
    expect(locateButton()).toBeNull();
    await openTab('List');
    await press(/Sort by/);
    expect(screen.getByRole('radio', {name: /Near me/})).toBeDisabled();
    await press('Open system settings');
    expect(phone.opened).toEqual(['system settings']);
  });

  test('a change in the system settings takes effect on return', async () => {
    await install();
    await leaveAndReturn(() => (phone.location.granted = true));
    expect(locateButton()).toBeOnTheScreen();
    await openTab('List');
    expect(screen.getAllByTestId('distance')).toHaveLength(3);

    await leaveAndReturn(() => (phone.location.granted = false));
    expect(screen.queryByTestId('distance')).toBeNull();
  });
});

describe('a crash', () => {
  const CRASHED = 'Something went wrong on this screen';

  function breakComponent(module, name: string) {
    jest.mocked(console.error).mockImplementation(() => {});
    return jest.spyOn(module, name).mockImplementation(() => {
      throw new Error('Broken');
    });
  }

  test('in Detail leaves a way back', async () => {
    await install();
    const broken = breakComponent(Facts, 'ZoneFacts');
    await openDetail(SEOUL_ZONE);
    broken.mockRestore();
    expect(screen.getByText(CRASHED)).toBeOnTheScreen();
    await press('Back');
    expect(rowNames()).toHaveLength(3);
  });

  test('in one tab spares the others, and can be retried', async () => {
    await install();
    const broken = breakComponent(List, 'ProjectList');
    await openTab('List');
    broken.mockRestore();
    expect(screen.getByText(CRASHED)).toBeOnTheScreen();
    await openTab('Settings');
    expect(screen.getByText('Refresh data')).toBeOnTheScreen();

    await openTab('List');
    await press('Retry');
    await wait();
    expect(rowNames()).toHaveLength(3);
  });
});
