import {expect, test} from './support/fixtures';

const withPhotos = ({shown}) =>
  shown.find(({photoUrls}) => photoUrls.length >= 2);

test('photos load only in Detail, and open in a viewer', async ({
  page,
  app,
  list,
  sample,
}) => {
  const work = withPhotos(sample);
  const title = number => `Photo ${number} of ${work.photoUrls.length}`;
  const requested = [];
  page.on('request', request => {
    if (request.url().includes('/photos/')) requested.push(request.url());
  });
  await app.launch(sample);
  await app.tab('List');
  await list.search.fill(work.name);
  await expect(list.rows.first()).toBeVisible();
  expect(requested).toEqual([]);

  await list.open(work);
  await app.button(title(1)).tap();
  await expect(page.getByRole('heading', {name: title(1)})).toBeVisible();
  await app.button('Next photo').tap();
  await expect(page.getByRole('heading', {name: title(2)})).toBeVisible();
  const photo = page.getByRole('img', {name: title(2)});
  await expect(photo).toBeInViewport({ratio: 0.9});
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a photo that fails shows a placeholder', async ({
  page,
  app,
  list,
  sample,
}) => {
  await page.route('**/photos/*', route => route.fulfill({status: 404}));
  await app.launch(sample);
  await list.open(withPhotos(sample));
  const first = app.button(/^Photo 1 of/);
  await first.scrollIntoViewIfNeeded();
  await expect(first).toContainText('Photo unavailable');
});
