import {expect, test} from 'vitest';

import {
  csvOf,
  makeDataDir,
  openPackage,
  put,
  workRow,
} from '../../../test/syncing';

test("a work's unknown status is reported, but a suspended one is not", async () => {
  const dataDir = makeDataDir();
  const status = '프로젝트 종료여부(진행:0 종료:1)';
  const rows = ['0', '3', '보류'].map((word, at) =>
    workRow(at, {[status]: word}),
  );
  put(dataDir, 'feeds/seoul_construction/a.csv', csvOf(rows));
  const {said} = await openPackage().sync({dataDir});
  expect(said).toMatch(/not in the table: 보류 \(1\)$/m);
});
