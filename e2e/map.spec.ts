import {metresBetween} from '../src/domain/geo';
import {isPlaced} from '../src/domain/project';
import {expect, test} from './support/fixtures';
import {BLOCK} from './support/parcels';
import {allowLocation, answerMapbox, SATELLITE} from './support/standIns';

/** A zone with no other project near enough to share a tap. */
function loneZone({shown}, dataset = 'seoul_renewal') {
  const placed = shown.filter(isPlaced);
  return placed.find(
    zone =>
      zone.dataset === dataset &&
      zone.households &&
      placed.every(other => other === zone || metresBetween(zone, other) > 100),
  );
}

test('a shared point shows its count, and lists every project on it', async ({
  app,
  map,
  list,
  sample,
}) => {
  const placed = sample.shown.filter(isPlaced);
  const sharing = placed
    .map(project => placed.filter(other => metresBetween(project, other) === 0))
    .find(group => group.length === 2 || group.length === 3);
  await app.launch(sample);
  await map.jumpTo(sharing[0], 18);
  expect(await map.marks()).toContainEqual(
    expect.objectContaining({
      count: sharing.length,
      label: `${sharing.length}`,
    }),
  );

  await map.tap(sharing[0]);
  await expect(app.part('marker-card')).toContainText(
    `${sharing.length} projects here`,
  );
  await expect(list.rows).toHaveCount(sharing.length);
  for (const {name} of sharing)
    await expect(app.part('marker-card')).toContainText(name);
});

test('a marker stays clear of its card, which opens Detail', async ({
  app,
  map,
  list,
  sample,
}) => {
  const zone = loneZone(sample);
  await app.launch(sample);
  // Low on the screen, where the card will come.
  await map.jumpTo({lat: zone.lat + 0.00125, lng: zone.lng}, 17);
  await expect.poll(() => map.drawn('name')).toContain(zone.name);
  const [before] = await map.pixelsOf([zone]);

  await map.tap(zone);
  const card = app.part('marker-card');
  await expect(card).toContainText(zone.name);
  await expect(card).toContainText(
    `${zone.households.toLocaleString('en')} households`,
  );
  await list.rows.tap({trial: true});
  const {y: cardTop} = await card.boundingBox();
  expect(before.y).toBeGreaterThan(cardTop);
  await expect
    .poll(async () => (await map.pixelsOf([zone]))[0].y)
    .toBeLessThan(cardTop - 18);
  expect(await map.drawn('selection')).toHaveLength(1);

  await list.rows.tap();
  await expect(app.part('detail')).toContainText(zone.name);
  await app.button('Back').tap();
  await app.button('Close').tap();
  await expect(card).toHaveCount(0);
  await expect.poll(() => map.drawn('selection')).toHaveLength(0);
});

test('the camera goes to a dataset or district that is out of view, and stays', async ({
  app,
  map,
  sample,
}) => {
  await app.launch(sample);
  await app.choice('checkbox', 'Seoul construction').tap();
  await map.jumpTo({lat: 37.1, lng: 127.6}, 14);
  await app.choice('checkbox', 'Seoul construction').tap();
  await expect
    .poll(async () => (await map.marks()).some(({works}) => works > 0))
    .toBe(true);

  await map.jumpTo({lat: 37.1, lng: 127.6}, 14);
  await app.filterBy('District', 'Dobong');
  const inDobong = sample.shown.filter(
    p => p.district === '도봉구' && p.precision === 'exact',
  );
  await expect.poll(() => map.total()).toBeGreaterThanOrEqual(inDobong.length);
  expect(await map.drawn('district', 'district')).toContain('도봉구');

  const camera = await map.camera();
  await app.button('Remove filter: Dobong').tap();
  await app.expectCount(sample.shown.length);
  expect(await map.camera()).toEqual(camera);
});

test('the map opens on the user, and the locate button returns there', async ({
  page,
  app,
  map,
  sample,
}) => {
  const user = {lat: 37.5, lng: 127.03};
  const metresAway = async () => metresBetween(user, await map.camera());
  await allowLocation(page, user);
  await app.launch(sample);
  await expect.poll(metresAway).toBeLessThan(500);
  await map.jumpTo(BLOCK, 14);
  await app.button('Go to my location').tap();
  await expect.poll(metresAway).toBeLessThan(500);
  await expect.poll(() => map.drawn('user')).toHaveLength(1);
});

test('markers, selection and camera survive every layer switch', async ({
  page,
  app,
  map,
  sample,
}) => {
  const zone = loneZone(sample);
  await answerMapbox(page);
  await app.launch(sample);
  await map.jumpTo(zone, 17);
  await map.tap(zone);
  await expect.poll(() => map.drawn('selection')).toHaveLength(1);
  const state = async () => [
    await map.camera(),
    await map.marks(),
    await map.drawn('selection'),
  ];
  const before = await state();

  for (const layer of ['Cadastral', 'Standard', 'Satellite']) {
    await map.chooseLayer(layer);
    await expect.poll(state).toEqual(before);
    await expect(app.part('marker-card')).toContainText(zone.name);
  }
  const colourAt = await map.picture();
  const [{x, y}] = await map.pixelsOf([zone]);
  expect(colourAt({x: x - 40, y}).join()).toBe(SATELLITE);
  expect(colourAt({x: x + 6, y}).join()).not.toBe(SATELLITE);
});

test("Detail's inset leads to the project on the map", async ({
  app,
  map,
  list,
  sample,
}) => {
  const zone = loneZone(sample, 'gyeonggi_renewal');
  await app.launch(sample);
  await list.open(zone);
  await app.button('Show on map').tap();
  await expect(app.part('marker-card')).toContainText(zone.name);
  await expect.poll(() => map.drawn('name')).toContain(zone.name);
  await expect.poll(() => map.drawn('selection')).toHaveLength(1);
});

test('the cadastral layer leads to where the parcels are', async ({
  app,
  map,
  real,
}) => {
  await app.launch(real);
  await map.jumpTo({lat: 37.6, lng: 127.05}, 16);
  await map.chooseLayer('Cadastral');
  await expect(app.text('There is no parcel data here.')).toBeVisible();
  await app.button('Show where').tap();
  await expect(app.text('There is no parcel data here.')).toHaveCount(0);
  expect(metresBetween(BLOCK, await map.camera())).toBeLessThan(500);
});

test('with no token, Satellite says so and the outlines stay', async ({
  app,
  map,
  sample,
}) => {
  await app.launch(sample);
  await map.chooseLayer('Satellite');
  await expect(app.text('needs a Mapbox token')).toBeVisible();
  await expect
    .poll(() => map.drawn('district', 'district'))
    .toContain('마포구');
  expect(await map.total()).toBeGreaterThan(0);
});
