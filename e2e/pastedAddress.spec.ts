import {expect, test} from './support/fixtures';

test('the search field shows the place offered for a pasted address', async ({
  app,
  page,
  real,
}) => {
  await app.launch(real);
  await app.tab('List');
  const field = page.getByRole('searchbox');
  await field.fill('서울 마포구 공덕동 105-3');
  await app.button(/Show projects in/).tap();
  await expect(field).toHaveValue('마포구 공덕동');
});
