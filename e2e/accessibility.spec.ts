import {AxeBuilder} from '@axe-core/playwright';

import {expect, test} from './support/fixtures';

/** Soft, so that one run names the faults of every screen. */
async function audit(page, screen) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  expect.soft(serious, screen).toEqual([]);
}

async function auditSheet(app, opener, name) {
  await opener.tap();
  const close = app.sheet.getByRole('button', {name: 'Close'});
  await app.sheetRisen();
  await audit(app.page, name);
  await app.finishSheet(close);
}

test('the disclaimer, the Map and its sheets', async ({
  page,
  app,
  map,
  list,
  sample,
}) => {
  await page.goto(sample.url);
  await app.sheetRisen();
  await audit(page, 'disclaimer');
  await app.launch(sample);
  await audit(page, 'map');
  await auditSheet(app, app.button('Legend'), 'legend');
  await auditSheet(app, app.button('Map layers'), 'layers');

  const project = sample.shown.find(({precision}) => precision === 'exact');
  await map.jumpTo(project, 17);
  await map.tap(project);
  await list.rows.first().tap({trial: true});
  await audit(page, 'marker card');
});

test('the List and its sheets', async ({page, app, list, sample}) => {
  await app.launch(sample);
  await app.tab('List');
  await expect(list.rows.first()).toBeVisible();
  await audit(page, 'list');
  await auditSheet(app, app.button(/^Sort by/), 'sort');
  await auditSheet(app, app.button(/^View on site/).first(), 'view on site');

  await app.button('Filter').tap();
  await app.sheetRisen();
  for (const facet of ['Type', 'Stage', 'District', 'Authority']) {
    await app.tab(facet);
    await audit(page, `filter: ${facet}`);
  }
  await app.finishSheet(app.button('Close'));
  await list.search.fill('zzzz');
  await expect(app.text('Nothing found')).toBeVisible();
  await audit(page, 'empty list');
});

test('Detail, photos, Favourites and Settings', async ({
  page,
  app,
  list,
  sample,
}) => {
  await app.launch(sample);
  await app.tab('Favourites');
  await audit(page, 'no favourites');
  await list.open(sample.shown.find(({stage}) => stage));
  await app.button('Add to favourites').tap();
  await audit(page, 'zone');
  await app.button('Back').tap();

  await list.open(sample.shown.find(({photoUrls}) => photoUrls.length > 1));
  await audit(page, 'work');
  await app.button(/^Photo 1 of/).tap();
  await expect(app.button('Next photo')).toBeVisible();
  await audit(page, 'photo viewer');
  await app.button('Back').tap();
  await expect(app.part('detail')).toBeVisible();
  await app.button('Back').tap();

  await app.tab('Favourites');
  await audit(page, 'favourites');
  await app.tab('Settings');
  await audit(page, 'settings');
  await auditSheet(app, app.button(/^Clear favourites/), 'clear favourites');
  await app.button(/^Districts of interest/).tap();
  await expect(app.choice('checkbox', 'Mapo')).toBeVisible();
  await audit(page, 'district picker');
});
