import fc from 'fast-check';
import {existsSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {expect, it} from 'vitest';

import {DEFAULT_SIZE, generateSample, writeSample} from '.';
import {openPackage, put} from '../../../test/syncing';
import {tempDir} from '../../../test/tempDir';
import {DATASETS} from '../../domain/dataset';
import {DISTRICTS} from '../../domain/districts';
import {metresBetween} from '../../domain/geo';
import {isPlaced, PRECISIONS} from '../../domain/project';
import {phaseOf, PHASES} from '../../domain/stage';
import {listParcelFiles, readParcelPoints} from '../parcels';

async function synced(options = {}) {
  const dataDir = tempDir();
  await writeSample(dataDir, options);
  const {sync, projects} = openPackage();
  const {ok, said} = await sync({dataDir});
  expect(ok, said).toBe(true);
  return {dataDir, projects: DATASETS.flatMap(projects)};
}

it('syncs into projects that show all that the app can do', async () => {
  const {dataDir, projects} = await synced();
  const valuesOf = pick => new Set(projects.flatMap(pick));
  expect(valuesOf(({id}) => id).size).toBe(DEFAULT_SIZE);
  expect(valuesOf(phaseOf)).toEqual(new Set(PHASES));
  expect(valuesOf(({district}) => district)).toEqual(
    new Set(DISTRICTS.map(({name}) => name)),
  );
  expect(valuesOf(({precision}) => precision)).toEqual(
    new Set([...PRECISIONS, null]),
  );
  expect(
    valuesOf(({orderingAuthority}) => orderingAuthority).size,
  ).toBeGreaterThan(6);
  expect(projects.some(({stage, households}) => stage && !households)).toBe(
    true,
  );
  expect(
    projects.some(({contractor, progressPct}) => contractor && progressPct),
  ).toBe(true);

  const works = projects.filter(({stage, lat}) => !stage && lat);
  expect(new Set(works.map(({lat}) => lat)).size).toBeLessThan(works.length);
  expect(
    valuesOf(({photoUrls}) => photoUrls.map(url => basename(url))),
  ).toEqual(new Set(readdirSync(join(dataDir, 'photos'))));

  const parcels = [];
  for await (const points of readParcelPoints(
    (await listParcelFiles(dataDir))[0],
  ))
    parcels.push(...points);
  const exact = projects
    .filter(isPlaced)
    .filter(({precision}) => precision === 'exact');
  expect(
    exact.filter(
      project => !parcels.some(parcel => metresBetween(parcel, project) < 5),
    ),
  ).toEqual([]);
});

it("loses no project at the live feeds' size", async () => {
  const {dataDir, projects} = await synced({size: 6500, parcels: false});
  expect(projects).toHaveLength(6500);
  expect(projects.filter(({stage}) => !stage)).toHaveLength(5300);
  expect(existsSync(join(dataDir, 'parcels'))).toBe(false);
});

it('gives the size asked for, and the same rows for the same seed', () => {
  fc.assert(
    fc.property(fc.integer({min: 5, max: 400}), fc.nat(1e6), (size, seed) => {
      const {tables} = generateSample({size, seed});
      const {pmisPjtPhoto, ListOnePMISBizInfo, ...lists} = tables;
      expect(Object.values(lists).flat()).toHaveLength(size);
      expect(generateSample({size, seed}).tables).toEqual(tables);
      expect(generateSample({size, seed: seed + 1}).tables).not.toEqual(tables);
    }),
    {numRuns: 8},
  );
});

it('refuses a bad size, and a folder that holds anything else', async () => {
  const dir = tempDir();
  await expect(writeSample(dir, {size: NaN})).rejects.toThrow('whole number');
  put(dir, 'reference/lot-points.csv', 'real');
  await expect(writeSample(dir)).rejects.toThrow('already holds other files');
  expect(readdirSync(dir)).toEqual(['reference']);
});
