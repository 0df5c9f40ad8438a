import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  install,
  launch,
  leaveAndReturn,
  openDetail,
  openTab,
  press,
  rowNames,
  wait,
} from '../../testing/app';
import {
  backend,
  GYEONGGI_ZONE,
  PROJECTS,
  SEOUL_ZONE,
  WORK,
} from '../../testing/backend';
import {phone, usedSpace} from '../../testing/phone';

const EMPTY = 'No favourites yet. Tap the star on any project.';
const ENDED = 'Ended / no longer listed';

async function star(project) {
  await openDetail(project);
  await press('Add to favourites');
  await press('Back');
}

async function relaunchToFavourites() {
  await launch();
  await openTab('Favourites');
}

test('check 9: a starred project is listed, and a swipe leaves the empty state', async () => {
  await install();
  await star(SEOUL_ZONE);
  await openTab('Favourites');
  expect(rowNames()).toEqual([SEOUL_ZONE.name]);

  const [row] = screen.UNSAFE_root.findAll(({props}) => props.onSwipeableOpen);
  act(() => row.props.onSwipeableOpen('left'));
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('the newest comes first, they outlast a restart, and a screen reader can remove one', async () => {
  await install();
  await star(SEOUL_ZONE);
  await star(WORK);
  await relaunchToFavourites();
  expect(rowNames()).toEqual([WORK.name, SEOUL_ZONE.name]);

  fireEvent(screen.getAllByTestId('project-row')[0], 'accessibilityAction', {
    nativeEvent: {actionName: 'remove'},
  });
  expect(rowNames()).toEqual([SEOUL_ZONE.name]);
});

test('an ended favourite shows its last stage, and can be opened and removed', async () => {
  await install();
  await star(SEOUL_ZONE);
  await leaveAndReturn(
    () => (backend.projects = [{...SEOUL_ZONE, stage: 'completion'}, WORK]),
  );
  backend.projects = [GYEONGGI_ZONE, WORK];
  await relaunchToFavourites();
  expect(screen.getByText(ENDED)).toBeOnTheScreen();
  expect(screen.getByText('Completion')).toBeOnTheScreen();

  await press(/가람1/);
  expect(screen.getByText(/no longer lists this project/)).toBeOnTheScreen();
  await press('Remove from favourites');
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test.each([
  ['loading', () => (backend.faults = {'/datasets/seoul_renewal': 'hung'})],
  ['failed', () => (backend.faults = {'/datasets/seoul_renewal': 'offline'})],
  [
    'made up',
    () => Object.assign(backend, {sample: true, projects: PROJECTS.slice(1)}),
  ],
])('nothing has ended while its dataset is %s', async (_, change) => {
  await install();
  await star(SEOUL_ZONE);
  phone.storage.cache.clearAll();
  change();
  await relaunchToFavourites();
  expect(screen.getByText(SEOUL_ZONE.name)).toBeOnTheScreen();
  expect(screen.queryByText(ENDED)).toBeNull();
});

test('nor while it is switched off or searched away', async () => {
  await install();
  await star(SEOUL_ZONE);
  await press('Seoul renewal', 'checkbox');
  fireEvent.changeText(screen.getByRole('searchbox'), '없음');
  await wait();
  await openTab('Favourites');
  expect(rowNames()).toEqual([SEOUL_ZONE.name]);
});

test('on a full disk, downloads make room for a favourite', async () => {
  await install();
  phone.diskSpace = usedSpace();
  await star(SEOUL_ZONE);
  await relaunchToFavourites();
  expect(rowNames()).toEqual([SEOUL_ZONE.name]);
});

test('a favourite that cannot be saved says so, and costs no other', async () => {
  await install();
  await star(SEOUL_ZONE);
  phone.diskSpace = 0;
  await star(WORK);
  expect(screen.getByText(/Couldn't save that change/)).toBeOnTheScreen();
  await relaunchToFavourites();
  expect(rowNames()).toEqual([SEOUL_ZONE.name]);
});

test('"Clear favourites" asks first', async () => {
  await install();
  await star(SEOUL_ZONE);
  await openTab('Settings');
  await press(/Clear favourites/);
  await press('Cancel');
  expect(screen.getByText('1 saved')).toBeOnTheScreen();
  await press(/Clear favourites/);
  await press('Remove');
  await relaunchToFavourites();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});
