import {expect, test} from './support/fixtures';

test.describe('on the sample', () => {
  test.beforeEach(async ({app, sample}) => {
    await app.launch(sample);
    await app.tab('List');
  });

  test('Hangul is composed unbroken, and results never flicker away', async ({
    page,
    app,
    list,
  }) => {
    const cdp = await page.context().newCDPSession(page);
    const compose = text =>
      cdp.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
    // What a Korean keyboard sends for 마포: the ㅍ first closes 마, then moves on.
    async function typeMapo(field, afterEachKey) {
      await field.tap();
      for (const [done, syllable] of [
        ['', 'ㅁ'],
        ['', '마'],
        ['', '맢'],
        ['마', '포'],
      ]) {
        if (done) await cdp.send('Input.insertText', {text: done});
        await compose(syllable);
        await expect(field).toHaveValue(done + syllable);
        await afterEachKey();
      }
      await cdp.send('Input.insertText', {text: '포'});
      await expect(field).toHaveValue('마포');
    }

    await typeMapo(list.search, () => expect(list.rows.first()).toBeVisible());
    await expect(list.rows.filter({hasNotText: 'Mapo'})).toHaveCount(0);
    await app.button('Clear search').tap();

    await app.openFilter('Authority');
    await typeMapo(app.sheet.getByRole('searchbox'), () =>
      expect(app.sheet.getByRole('checkbox').first()).toBeVisible(),
    );
    await expect(app.sheet.getByRole('checkbox').first()).toContainText('마포');
  });

  test('an empty result names its cause, and offers the way out', async ({
    app,
    list,
    sample,
  }) => {
    await list.search.fill('zzzz');
    await expect(app.text('Nothing found for “zzzz”')).toBeVisible();
    await expect(app.text('no new-town zones')).toBeVisible();
    await app.button('Clear the search').tap();
    await expect(list.search).toHaveValue('');

    await app.showOnly('Seoul renewal');
    await list.search.fill('수원시');
    await expect(app.text('in a dataset that is switched off')).toBeVisible();
    await app.choice('checkbox', 'Seoul renewal').tap();
    await expect(app.text('No dataset is switched on')).toBeVisible();
    await app.button(/^Switch on all datasets/).tap();

    await app.filterBy('Stage', 'Basic plan');
    const {name} = sample.shown.find(({status}) => status === 'in_progress');
    await list.search.fill(name);
    await expect(app.text('No project matches these filters')).toBeVisible();
    await app.button(/^Clear filters/).tap();
    await expect(list.rows.filter({hasText: name}).first()).toBeVisible();
  });

  test('a filter changes nothing until Apply, and Reset clears it', async ({
    app,
    sample,
  }) => {
    const count = sample.shown.filter(
      ({type}) => type === 'reconstruction',
    ).length;
    await app.openFilter('Type');
    await app.choice('checkbox', 'Reconstruction').tap();
    await expect(app.button(`Apply (${count})`)).toBeVisible();
    await app.finishSheet(app.button('Close'));
    await app.expectCount(sample.shown.length);

    await app.filterBy('Type', 'Reconstruction');
    await app.expectCount(count);
    await app.tab('Map');
    await app.expectCount(count);
    await expect(app.button('Remove filter: Reconstruction')).toBeVisible();

    await app.openFilter('Type');
    await app.button('Reset').tap();
    await app.finishSheet(app.button(/^Apply/));
    await app.expectCount(sample.shown.length);
  });

  test('the list keeps its place on return, and a new query starts at the top', async ({
    app,
    list,
  }) => {
    // Left and changed once before, so that an old filter could come back.
    await app.tab('Map');
    await app.tab('List');
    await list.search.fill('동');
    await list.read(60);
    const place = await list.inView();
    const title = app.page.getByText(place[2].name, {exact: true});
    await list.rows.filter({has: title}).first().tap();
    await app.button('Back').tap();
    await expect.poll(() => list.inView()).toEqual(place);
    await app.tab('Settings');
    await app.tab('List');
    await expect.poll(() => list.inView()).toEqual(place);

    expect(await list.offset()).toBeGreaterThan(0);
    await list.search.fill('구');
    await expect.poll(() => list.offset()).toBe(0);
  });

  test('mounted rows do not grow, on scrolling or under another screen', async ({
    page,
    app,
    list,
  }) => {
    const mounted = () => page.getByTestId('project-row').count();
    await list.rows.first().tap();
    await app.button('Add to favourites').tap();
    await expect(app.button('Remove from favourites')).toBeVisible();
    expect(await mounted()).toBeLessThan(40);
    await app.button('Back').tap();

    await app.tab('Map');
    await app.filterBy('Type', 'Redevelopment');
    expect(await mounted()).toBeLessThan(40);
    await app.button(/^Remove filter/).tap();
    await app.tab('List');
    const {rows, mostMounted} = await list.read(200);
    expect(rows.length).toBeGreaterThanOrEqual(200);
    expect(mostMounted).toBeLessThan(40);
  });
});

test('Gapyeong, which the source leaves out, is explained', async ({
  app,
  list,
  real,
}) => {
  await app.launch(real);
  await app.tab('List');
  await list.search.fill('가평');
  await expect(app.text('lists no renewal projects in Gapyeong')).toBeVisible();
});

test.describe('on a Korean phone', () => {
  test.use({locale: 'ko-KR'});

  test('initial consonants find a zone, and the match is marked', async ({
    app,
    list,
    real,
  }) => {
    await app.launch(real);
    await app.tab('목록');
    await list.search.fill('ㅇㅁㅇㅍㅌ');
    const row = list.rows.filter({hasText: '은마아파트'});
    await expect(row).toContainText('강남구');
    await expect(row.getByTestId('match')).toHaveText('은마아파트');
  });
});
