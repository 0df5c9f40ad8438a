import {screen} from '@testing-library/react-native';

import {makeZone} from '../../../../test/makeProject';
import {
  install,
  launch,
  leaveAndReturn,
  openTab,
  press,
  rowNames,
  wait,
} from '../../testing/app';
import {backend, FAULTS, PROJECTS, SEOUL_ZONE} from '../../testing/backend';
import {phone} from '../../testing/phone';
import {DATASET_TIMEOUT_MS, SMALL_TIMEOUT_MS} from './api';

const SEOUL = '/datasets/seoul_renewal';
const RETRY_SEOUL = 'Seoul renewal failed to load. Retry';
const ADDED = makeZone({name: '마루3'});

const banner = () => screen.queryByText(/^Offline/);

async function relaunchToList() {
  await launch();
  await openTab('List');
}

test('check 10: offline, cached data shows with the banner and its date', async () => {
  await install();
  jest.setSystemTime(new Date('2026-04-12T09:00:00+09:00'));
  await launch();
  jest.setSystemTime(new Date('2026-04-20T09:00:00+09:00'));
  backend.faults = {'*': 'offline'};
  await relaunchToList();
  expect(banner()).toHaveTextContent('Offline – data as of Apr 12, 2026');
  expect(rowNames()).toHaveLength(3);

  await leaveAndReturn(() => (backend.faults = {}));
  expect(banner()).toBeNull();
});

test('with no cache and no network, Retry loads the data', async () => {
  backend.faults = {'*': 'offline'};
  await install();
  await openTab('List');
  expect(
    screen.getByText('Connect to the internet to load project data'),
  ).toBeOnTheScreen();
  backend.faults = {};
  await press('Retry');
  expect(rowNames()).toHaveLength(3);
});

test('a launch with nothing changed makes one request and rewrites no dataset', async () => {
  await install();
  phone.storage.cache.writes = [];
  await launch();
  for (const tab of ['List', 'Favourites', 'Settings', 'Map'])
    await openTab(tab);
  expect(backend.requests).toEqual(['/manifest']);
  expect(
    phone.storage.cache.writes.filter(key => !key.endsWith('.checked')),
  ).toEqual([]);
});

test('a return to the foreground downloads only the dataset that changed', async () => {
  await install();
  await relaunchToList();
  backend.requests = [];
  await leaveAndReturn(() => (backend.projects = [...PROJECTS, ADDED]));
  expect(backend.requests).toEqual(['/manifest', SEOUL]);
  expect(rowNames()).toContain(ADDED.name);
});

test('a clock that was set back does not stop updates', async () => {
  await install();
  jest.setSystemTime(new Date('2026-01-01T09:00:00+09:00'));
  backend.projects = [...PROJECTS, ADDED];
  await relaunchToList();
  expect(rowNames()).toContain(ADDED.name);
});

test.each(Object.keys(FAULTS))(
  'an answer that is %s never replaces good data',
  async fault => {
    await install();
    const stored = phone.storage.cache.getString('seoul_renewal');
    backend.projects = [...PROJECTS, ADDED];
    backend.faults = {'/manifest': fault};
    await relaunchToList();
    expect(rowNames()).toHaveLength(3);
    await wait(SMALL_TIMEOUT_MS);
    expect(banner()).toBeOnTheScreen();

    await leaveAndReturn(() => (backend.faults = {[SEOUL]: fault}));
    await wait(DATASET_TIMEOUT_MS);
    expect(rowNames()).toHaveLength(3);
    expect(phone.storage.cache.getString('seoul_renewal')).toBe(stored);

    backend.faults = {};
    await press(RETRY_SEOUL);
    expect(rowNames()).toContain(ADDED.name);
  },
);

test('a dataset shorter than its manifest entry fails alone', async () => {
  backend.rewrite = (path, body) => (path === SEOUL ? [] : body);
  await install();
  await openTab('List');
  expect(rowNames()).toHaveLength(2);
  expect(screen.getByRole('button', {name: RETRY_SEOUL})).toBeOnTheScreen();
});

test.each([
  ['cut short', text => text.slice(0, -20)],
  ['of another format', text => text.replace('"format":1', '"format":0')],
  ['missing a field', text => text.replace('"name"', '"n"')],
])('a cached copy that is %s is fetched again', async (_, damage) => {
  await install();
  const {files} = phone.storage.cache;
  files.set('seoul_renewal', damage(files.get('seoul_renewal')));
  await relaunchToList();
  expect(backend.requests).toEqual(['/manifest', SEOUL]);
  expect(rowNames()).toHaveLength(3);
});

test('on a full disk, downloads still show', async () => {
  phone.diskSpace = 300;
  await install();
  await openTab('List');
  expect(rowNames()).toHaveLength(3);
});

test("a newer backend's fields, stages and datasets break nothing", async () => {
  backend.rewrite = (path, body) => {
    if (path === '/manifest')
      return [
        {dataset: 'incheon'},
        ...body.map(entry => ({...entry, extra: 1})),
      ];
    return path === SEOUL
      ? [{...SEOUL_ZONE, stage: 'resale', stageText: '전매', extra: {}}]
      : body;
  };
  await install();
  await openTab('List');
  expect(rowNames()).toHaveLength(3);
  expect(screen.getByText('Stage unknown (전매)')).toBeOnTheScreen();
});

test('Settings refreshes, and shows when it last did', async () => {
  await install();
  await openTab('Settings');
  jest.setSystemTime(new Date('2026-04-11T15:30:00+09:00'));
  await press(/Refresh data/);
  expect(screen.getByText(/Last sync: Apr 11, 2026, 3:30/)).toBeOnTheScreen();
  backend.faults = {'*': 'offline'};
  await press(/Refresh data/);
  expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
});
