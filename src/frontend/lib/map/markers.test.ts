import fc from 'fast-check';

import {makeWork, makeZone} from '../../../../test/makeProject';
import {STAGES} from '../../../domain/stage';
import {GROUPS} from './groups';
import {toMarkers} from './markers';
import {namesOverlay} from './namesOverlay';

const zones = fc.array(
  fc
    .record({
      stage: fc.constantFrom(...STAGES),
      lat: fc.constantFrom(null, 37.5, 37.6),
      lng: fc.constantFrom(127, 127.1),
    })
    .map(makeZone),
);

test('every placed project is under exactly one marker, which counts it', () => {
  fc.assert(
    fc.property(zones, all => {
      const {data, byKey} = toMarkers(all);
      expect([...byKey.values()].flat()).toHaveLength(
        all.filter(({lat}) => lat !== null).length,
      );
      expect(data.features).toHaveLength(byKey.size);
      for (const {geometry, properties} of data.features) {
        const here = all.filter(
          ({lat, lng}) => `${[lng, lat]}` === `${geometry.coordinates}`,
        );
        expect(byKey.get(properties.key)).toEqual(here);
        expect(properties.n).toBe(here.length);
        expect(
          GROUPS.reduce((sum, group) => sum + (properties[group] ?? 0), 0),
        ).toBe(here.length);
      }
    }),
  );
});

test('a shared point looks like the project still under way', () => {
  const {data} = toMarkers([makeZone({stage: 'completion'}), makeWork()]);
  expect(data.features[0].properties).toMatchObject({
    phase: 'in_progress',
  });
});

function namesOf(projects) {
  return namesOverlay(toMarkers(projects)).source.data.features.map(
    ({properties}) => properties.name,
  );
}

test('a long name is cut between characters', () => {
  expect(namesOf([makeZone({name: '🏗'.repeat(30)})])).toEqual([
    `${'🏗'.repeat(19)}…`,
  ]);
});

test('a shared point names one project and counts the others', () => {
  const done = makeZone({stage: 'completion'});
  expect(namesOf([done, makeWork({name: '보도 정비'}), done])).toEqual([
    '보도 정비 +2',
  ]);
});
