import {expect, test} from './support/fixtures';
import {DATA_ROUTES, goOffline, installTray} from './support/standIns';

test('the disclaimer shows under Reduce Motion, and only its button passes it', async ({
  page,
  app,
  sample,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto(sample.url);
  const accept = app.button('I understand');
  await expect(accept).toBeInViewport({ratio: 1});

  await page.keyboard.press('Escape');
  await page.touchscreen.tap(195, 60);
  await app.swipe(app.text('Not an official app').first(), {x: 0, y: 200});
  await expect(accept).toBeInViewport({ratio: 1});
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.reload();
  await app.acceptDisclaimer();
  await app.button('Legend').tap();
  await expect(app.button('Close')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(app.sheet).toHaveCount(0);
});

test('a launch with nothing changed makes one request for data', async ({
  page,
  app,
  map,
  list,
  sample,
}) => {
  await app.launch(sample);
  const paths = [];
  page.on('request', request => {
    const {pathname} = new URL(request.url());
    if (DATA_ROUTES.test(pathname)) paths.push(pathname);
  });
  await page.reload();
  await expect.poll(() => map.total()).toBeGreaterThan(0);
  await list.open(sample.shown.find(({stage}) => stage));
  await app.button('Back').tap();
  await app.tab('Favourites');
  await app.tab('Settings');
  expect(paths).toEqual(['/manifest']);
});

test('a failed dataset leaves the others, and its chip retries', async ({
  page,
  app,
  sample,
}) => {
  const path = '**/datasets/gyeonggi_renewal*';
  await page.route(path, route => route.fulfill({status: 503}));
  await page.goto(sample.url);
  await app.acceptDisclaimer();
  await app.expectCount(
    sample.shown.filter(p => p.dataset !== 'gyeonggi_renewal').length,
  );
  const retry = app.button('Gyeonggi renewal failed to load. Retry');
  await expect(retry).toBeVisible();

  await page.unroute(path);
  await retry.tap();
  await app.expectCount(sample.shown.length);
  await expect(retry).toHaveCount(0);
});

test('with no cache and no network, Retry loads the data', async ({
  page,
  app,
  sample,
}) => {
  const reconnect = await goOffline(page);
  await page.goto(sample.url);
  await app.acceptDisclaimer();
  await expect(
    app.text('Connect to the internet to load project data'),
  ).toBeVisible();
  await reconnect();
  await app.button('Retry').tap();
  await app.expectCount(sample.shown.length);
});

test('a refused notification permission reverts the toggle', async ({
  page,
  app,
  sample,
}) => {
  await installTray(page, 'denied');
  await app.launch(sample);
  await app.tab('Settings');
  await page.getByRole('switch').tap();
  await expect(app.text('Notifications are blocked')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});
