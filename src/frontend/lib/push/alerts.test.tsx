import {fireEvent, screen} from '@testing-library/react-native';

import {makeWork} from '../../../../test/makeProject';
import {SEOUL_DISTRICTS} from '../../../domain/districts';
import {
  install,
  launch,
  leaveAndReturn,
  openDetail,
  openTab,
  press,
  quit,
  rowNames,
  startProcess,
  tapNotice,
  wait,
  wakeInBackground,
} from '../../testing/app';
import {backend, PROJECTS, SEOUL_ZONE, WORK} from '../../testing/backend';
import {phone} from '../../testing/phone';

const titles = () => phone.tray.map(({title}) => title);
const toggle = () => screen.getByRole('switch');

function addWorks(district: string, count: number, fields = {}) {
  const from = backend.projects.length;
  const works = Array.from({length: count}, (_, at) =>
    makeWork({name: `새 공사 ${from + at}`, district, ...fields}),
  );
  backend.projects = [...backend.projects, ...works];
}

async function subscribe(districts = ['마포구']) {
  const {push} = startProcess();
  await push.requestPermission();
  await push.subscribe(districts);
  await wait();
}

async function flip(on: boolean) {
  fireEvent(toggle(), 'valueChange', on);
  await wait();
}

describe('a sync in the background', () => {
  beforeEach(async () => {
    await subscribe(['마포구', '종로구']);
    await wakeInBackground();
  });

  test('is silent the first time, and fetches only the works', () => {
    expect(titles()).toEqual([]);
    expect(backend.requests).toEqual([
      '/manifest',
      '/datasets/seoul_construction',
    ]);
  });

  test.each([
    [
      'en',
      ['2 new construction works in Mapo', '1 new construction work in Jongno'],
    ],
    [
      'ko',
      [
        expect.stringMatching(/마포구.*2건/),
        expect.stringMatching(/종로구.*1건/),
      ],
    ],
  ])(
    'raises one summary for each picked district (%s)',
    async (language, expected) => {
      phone.language = language;
      addWorks('마포구', 2);
      addWorks('종로구', 1);
      addWorks('강남구', 3);
      expect(await wakeInBackground()).toEqual([1]);
      expect(titles()).toEqual(expected);
      expect(phone.channels).toContain(phone.tray[0].channelId);
    },
  );

  test.each([
    ['a finished work', () => addWorks('마포구', 1, {status: 'completed'})],
    ['a changed work', () => (backend.projects = [{...WORK, name: '새 이름'}])],
    [
      'a switch to the sample',
      () => {
        backend.sample = true;
        addWorks('마포구', 1);
      },
    ],
  ])('does not announce %s', async (_, change) => {
    change();
    expect(await wakeInBackground()).toEqual([1]);
    expect(titles()).toEqual([]);
  });

  test('announces nothing from a failed download, and catches up after it', async () => {
    addWorks('마포구', 1);
    backend.faults = {'/datasets/seoul_construction': 'cut off'};
    expect(await wakeInBackground()).toEqual([2]);
    expect(titles()).toEqual([]);
    backend.faults = {};
    await wakeInBackground();
    expect(titles()).toHaveLength(1);
  });

  test('announces nothing twice, not a work that left and returned either', async () => {
    addWorks('마포구', 1);
    for (const projects of [backend.projects, PROJECTS, backend.projects]) {
      backend.projects = projects;
      await wakeInBackground();
    }
    phone.storage.cache.files.delete('seoul_construction');
    await launch();
    expect(titles()).toHaveLength(1);
  });
});

test('the gateway takes 1 to 25 of Seoul’s districts', async () => {
  const {push} = startProcess();
  await expect(push.subscribe([])).rejects.toThrow();
  await expect(push.subscribe(['수원시'])).rejects.toThrow();
  await push.subscribe(SEOUL_DISTRICTS.map(({name}) => name));
  await wait();
  // Off and on at once must leave the task registered.
  void push.unsubscribe();
  void push.subscribe(['마포구']);
  await wait();
  expect(phone.scheduled.size).toBe(1);
});

describe('a tap on an alert', () => {
  test('leads from any screen to the district’s works, with other filters cleared', async () => {
    await subscribe();
    await install();
    await openTab('List');
    await press('Seoul construction', 'checkbox');
    fireEvent.changeText(screen.getByRole('searchbox'), '가람');
    await openDetail(SEOUL_ZONE);
    await leaveAndReturn(() => {
      addWorks('마포구', 1);
      addWorks('종로구', 1);
    });
    expect(phone.process.showsInForeground).toBe(true);
    await tapNotice(phone.tray[0]);
    expect(rowNames().sort()).toEqual([WORK.name, '새 공사 3']);
  });

  test('works from a cold start, once', async () => {
    await install();
    quit();
    await tapNotice({data: {district: '마포구'}});
    await launch();
    expect(rowNames()).toEqual([WORK.name]);
    await launch();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('the toggle', () => {
  beforeEach(async () => {
    await install();
    await openTab('Settings');
  });

  async function turnOnForMapo() {
    await flip(true);
    await press('Mapo', 'checkbox');
    await press('Back');
  }

  test('asks for permission and a district, and keeps at least one', async () => {
    await flip(true);
    expect(screen.getAllByRole('checkbox')).toHaveLength(25);
    await press('Mapo', 'checkbox');
    await press('Mapo', 'checkbox');
    expect(screen.getByRole('checkbox', {name: 'Mapo'})).toBeChecked();
    await press('Back');
    expect(toggle()).toBeChecked();
    expect(phone.scheduled.size).toBe(1);
  });

  test('when off, stops the task and the alerts', async () => {
    await turnOnForMapo();
    await flip(false);
    await leaveAndReturn(() => addWorks('마포구', 1));
    expect(phone.scheduled.size).toBe(0);
    expect(titles()).toEqual([]);
  });

  test('reverts when refused, and links to the system settings', async () => {
    phone.notifications.onAsk = 'refuse';
    await flip(true);
    expect(toggle()).not.toBeChecked();
    await press('Open system settings');
    expect(phone.opened).toEqual(['system settings']);

    await leaveAndReturn(() => (phone.notifications.granted = true));
    expect(screen.queryByText(/Notifications are blocked/)).toBeNull();
  });

  test('goes off when the permission is taken away', async () => {
    await turnOnForMapo();
    await leaveAndReturn(() => (phone.notifications.granted = false));
    expect(toggle()).not.toBeChecked();
    expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
  });
});
