import {startProcess} from '../../testing/app';
import {phone} from '../../testing/phone';

// As release 1.0 wrote them. Never change these: add a copy for a new version.
const FAVOURITE = {
  projectId: 'seoul_renewal:가람1',
  dataset: 'seoul_renewal',
  savedAt: '2026-04-01T03:00:00.000Z',
  snapshotName: '가람1',
  snapshotStage: 'association_approval',
  snapshotDistrict: '마포구',
  sample: false,
};
const VERSION_1 = {
  favourites: {favourites: [FAVOURITE]},
  settings: {
    disclaimerAcceptedAt: '2026-04-01T02:00:00.000Z',
    mapLayer: 'cadastral',
  },
  alerts: {
    districts: ['마포구'],
    enabled: true,
    pushToken: null,
    lastChangedAt: '2026-04-01T04:00:00.000Z',
  },
};

function open(stored: object) {
  for (const [key, state] of Object.entries(stored))
    phone.storage.user.set(key, JSON.stringify({state, version: 1}));
  const {favourites, settings, subscription} = startProcess();
  return {
    favourites: favourites.state.getState(),
    settings: settings.state.getState(),
    alerts: subscription.state.getState(),
  };
}

test('a stored copy of version 1 opens whole', () => {
  expect(open(VERSION_1)).toEqual(VERSION_1);
});

test('a damaged entry or field costs only itself', () => {
  expect(
    open({
      favourites: {favourites: [{projectId: 7}, FAVOURITE]},
      settings: {...VERSION_1.settings, mapLayer: 'moon'},
    }),
  ).toMatchObject({
    favourites: VERSION_1.favourites,
    settings: {...VERSION_1.settings, mapLayer: 'standard'},
  });
});

test('what is written carries its version', () => {
  startProcess().settings.chooseLayer('satellite');
  expect(JSON.parse(phone.storage.user.getString('settings')).version).toBe(1);
});
