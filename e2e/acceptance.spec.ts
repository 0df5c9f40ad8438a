import {metresBetween} from '../src/domain/geo';
import {isPlaced} from '../src/domain/project';
import {expect, readBackend, test} from './support/fixtures';
import {BLOCK, parcelCorners} from './support/parcels';
import {
  allowLocation,
  answerMapbox,
  goOffline,
  installTray,
  openedTab,
  SATELLITE,
  STREETS,
} from './support/standIns';

const CITY_HALL = {lat: 37.5663, lng: 126.9779};

async function firstLaunch({page, app, map}, {url, shown}) {
  await page.goto(url);
  await expect(app.sheet).toContainText('not an official government app');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.acceptDisclaimer();
  await app.expectCount(shown.length);

  await map.jumpTo(CITY_HALL, 6);
  const inView = (await map.pixelsOf(shown.filter(isPlaced))).filter(
    ({x, y}) => x > 0 && x < 390 && y > 0 && y < 780,
  );
  await expect.poll(() => map.total()).toBe(inView.length);
  expect(new Set(shown.filter(isPlaced).map(p => p.dataset)).size).toBe(3);
}

test.describe('1. First launch', () => {
  test('on the real data', async ({page, app, map, real}) => {
    await firstLaunch({page, app, map}, real);
    await expect(app.text('every project is made up')).toHaveCount(0);
  });

  test('on the sample', async ({page, app, map, sample}) => {
    await firstLaunch({page, app, map}, sample);
    await expect(app.text('every project is made up')).toBeVisible();
  });
});

test('2. Clustering', async ({page, app, map, real}) => {
  await answerMapbox(page);
  await app.launch(real);
  await app.showOnly('Seoul renewal');
  await expect.poll(() => map.total()).toBe(472);

  const cluster = (await map.marks()).reduce((a, b) =>
    Math.abs(b.count - 42) < Math.abs(a.count - 42) ? b : a,
  );
  expect(cluster.label).toBe(String(cluster.count));
  const parts = await (
    await map.engine()
  ).evaluate(async (engine, id) => {
    const source = engine.getSource('projects');
    const children = await source.getClusterChildren(id);
    return children.map(({properties}) => properties.n);
  }, cluster.clusterId);
  const {zoom} = await map.camera();

  await map.tap(cluster);
  await expect
    .poll(async () => (await map.camera()).zoom)
    .toBeGreaterThan(zoom);
  const marks = await map.marks();
  expect(parts.length).toBeGreaterThan(1);
  expect(marks.map(({clusterId}) => clusterId)).not.toContain(
    cluster.clusterId,
  );
  expect(marks.map(({count}) => count)).toEqual(expect.arrayContaining(parts));
});

test('3. Satellite layer', async ({page, app, map, sample}) => {
  await answerMapbox(page);
  await app.launch(sample);
  await expect.poll(() => map.groundColour()).toBe(STREETS);

  await map.chooseLayer('Satellite');
  await expect.poll(() => map.groundColour()).toBe(SATELLITE);

  await page.reload();
  await expect.poll(() => map.groundColour()).toBe(SATELLITE);
  await expect(app.text('© Maxar')).toBeVisible();
  expect(await map.total()).toBeGreaterThan(0);
});

test('4. Cadastral layer', async ({page, app, map, real}) => {
  await answerMapbox(page);
  await app.launch(real);
  await map.jumpTo(BLOCK, 18);
  const corners = await map.pixelsOf(parcelCorners(40));
  expect(corners.length).toBeGreaterThan(20);

  // Lines are brown on a blue ground, so even a faint one takes blue away.
  async function cornersOnALine() {
    const colourAt = await map.picture();
    return corners.filter(({x, y}) =>
      [-1, 0, 1].some(dx =>
        [-1, 0, 1].some(dy => colourAt({x: x + dx, y: y + dy})[2] < 200),
      ),
    ).length;
  }
  await expect.poll(() => map.groundColour()).toBe(STREETS);
  expect(await cornersOnALine()).toBe(0);

  await map.chooseLayer('Cadastral');
  await expect.poll(cornersOnALine).toBe(corners.length);
  expect(await map.groundColour()).toBe(STREETS);
});

test('5. Household sort', async ({app, list, real}) => {
  await app.launch(real);
  await app.tab('List');
  await app.showOnly('Gyeonggi renewal');
  await list.sortBy('Households');

  const {rows} = await list.read();
  expect(rows[0].name).toContain('상대원3');
  expect(rows[0].text).toContain('8,792 households');
  const counts = real.projects
    .filter(({dataset}) => dataset === 'gyeonggi_renewal')
    .map(({households}) => households)
    .sort((a, b) => (b ?? 0) - (a ?? 0));
  expect(counts.at(-1)).toBeNull();
  expect(
    rows.map(({text}) => /([\d,]+) households?$/.exec(text)?.[1] ?? null),
  ).toEqual(counts.map(count => count?.toLocaleString('en') ?? null));
});

test('6. Combined filter', async ({app, list, map, sample}) => {
  const authority = sample.shown.find(
    p => p.orderingAuthority,
  ).orderingAuthority;
  const works = sample.shown.filter(p => p.orderingAuthority === authority);
  await app.launch(sample);
  await app.showOnly('Seoul construction');

  await app.openFilter('Authority');
  await list.search.fill(authority);
  await app.choice('checkbox', authority).tap();
  await app.finishSheet(app.button(`Apply (${works.length})`));

  await app.expectCount(works.length);
  await map.jumpTo(CITY_HALL, 8);
  await expect.poll(() => map.total()).toBe(works.filter(isPlaced).length);
  await app.tab('List');
  await app.expectCount(works.length);
  const {rows} = await list.read();
  expect(rows.map(({name}) => name).sort()).toEqual(
    works.map(({name}) => name).sort(),
  );
  for (const {text} of rows) expect(text).toContain(authority);
});

test('7. Near me, location allowed', async ({page, app, list, real}) => {
  await allowLocation(page, CITY_HALL);
  await app.launch(real);
  await expect(app.button('Go to my location')).toBeVisible();
  await app.tab('List');
  await list.sortBy('Near me');

  const {rows} = await list.read(100);
  const nearest = real.shown
    .filter(isPlaced)
    .map(project => metresBetween(CITY_HALL, project))
    .sort((a, b) => a - b);
  expect(rows.length).toBeGreaterThanOrEqual(100);
  rows.forEach(({distance}, index) => {
    expect(distance).toMatch(/^(about )?(\d{1,3} m|\d+\.\d km)$/);
    const [unit, rounding] = distance.endsWith('km') ? [1000, 50] : [1, 0.5];
    const metres = parseFloat(distance.replace('about', '')) * unit;
    expect(Math.abs(metres - nearest[index])).toBeLessThanOrEqual(rounding);
  });
});

test('8. Near me, location denied', async ({context, app, sample}) => {
  await context.grantPermissions([]);
  await app.launch(sample);
  await expect(app.button('Go to my location')).toHaveCount(0);
  await app.tab('List');
  await expect(app.part('project-row').first()).toBeVisible();
  await expect(app.part('distance')).toHaveCount(0);

  await app.button(/^Sort by/).tap();
  const nearMe = app.choice('radio', 'Near me');
  await expect(nearMe).toBeDisabled();
  await expect(nearMe).toContainText('Allow location to sort by distance');
  await expect(app.button('Allow location')).toBeEnabled();
});

test('9. Favourites', async ({app, list, sample}) => {
  const [project] = sample.shown;
  const empty = app.text('No favourites yet. Tap the star on any project.');
  await app.launch(sample);
  await list.open(project);
  await app.button('Add to favourites').tap();
  await app.button('Back').tap();

  await app.tab('Favourites');
  await expect(list.rows).toHaveCount(1);
  await expect(list.rows).toContainText(project.name);
  await expect(empty).toHaveCount(0);

  await app.swipe(list.rows, {x: -160, y: 0});
  await expect(empty).toBeVisible();
});

test('10. Offline', async ({page, app, list, map, sample}) => {
  // Already 2 March in Korea.
  await page.clock.setSystemTime('2026-03-01T16:00:00Z');
  await app.launch(sample);
  await expect(app.text('Offline')).toHaveCount(0);

  await goOffline(page);
  await page.clock.setSystemTime('2026-03-09T00:00:00Z');
  await page.reload();
  await expect(app.text('Offline – data as of Mar 2, 2026')).toBeVisible();
  await app.expectCount(sample.shown.length);
  await expect.poll(() => map.total()).toBeGreaterThan(0);
  expect(await map.drawn('district', 'district')).toContain('마포구');
  await app.tab('List');
  await expect(list.rows.first()).toBeVisible();
});

test('11. New-work alert', async ({page, app, list, live}) => {
  const tray = await installTray(page, 'granted');
  await app.launch(live);
  await app.tab('List');
  await list.search.fill('a search that would hide them');
  await app.tab('Settings');
  await page.getByRole('switch').tap();
  await app.choice('checkbox', 'Mapo').tap();
  await app.button('Back').tap();
  await expect(page.getByRole('switch')).toBeChecked();

  const codes = live.provider.addWorks('Mapo', 2);
  live.provider.addWorks('Gangnam', 1);
  await live.sync();
  await app.button(/^Refresh data/).tap();
  await expect(app.text('Data is up to date')).toBeVisible();
  expect(await tray.titles()).toEqual(['2 new construction works in Mapo']);

  await tray.tap(0);
  await expect(app.button('Remove filter: Mapo')).toBeVisible();
  await expect(list.search).toHaveValue('');
  const inMapo = (await readBackend(live.url)).shown.filter(
    p => p.dataset === 'seoul_construction' && p.district === '마포구',
  );
  expect(inMapo.map(({id}) => id.split(':')[1])).toEqual(
    expect.arrayContaining(codes),
  );
  const {rows} = await list.read();
  expect(rows.map(({name}) => name).sort()).toEqual(
    inMapo.map(({name}) => name).sort(),
  );
});

test('12. Roadview link', async ({page, app, list, sample}) => {
  const project = sample.shown.find(({precision}) => precision === 'exact');
  await app.launch(sample);
  await list.open(project);

  const url = await openedTab(page, 'map.kakao.com', () =>
    page.getByRole('link', {name: 'Kakao roadview'}).tap(),
  );
  expect(url).toBe(
    `https://map.kakao.com/link/roadview/${project.lat},${project.lng}`,
  );
});
