import * as v from 'valibot';

import {findDistrict} from '../../domain/districts';

const name = v.nullish(v.string());

const ring = v.pipe(
  v.array(
    v.pipe(
      v.array(v.number()),
      v.check(
        ([lng = NaN, lat = NaN]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90,
        'expected WGS84 longitude and latitude',
      ),
    ),
  ),
  v.minLength(4),
);

const BoundarySchema = v.object({
  type: v.literal('Feature'),
  properties: v.object({sido: name, sigungu: name, city: name}),
  geometry: v.variant('type', [
    v.object({type: v.literal('Polygon'), coordinates: v.array(ring)}),
    v.object({
      type: v.literal('MultiPolygon'),
      coordinates: v.array(v.array(ring)),
    }),
  ]),
});

/** Si, gun and gu boundaries. A large city comes as one feature per gu. */
export const BoundariesSchema = v.object({features: v.array(BoundarySchema)});

export type Boundary = v.InferOutput<typeof BoundarySchema>;

/** Which of the 56 a boundary belongs to. Other cities have a 중구 too. */
export function districtOf({properties}: Boundary): string | undefined {
  const {sido, sigungu, city} = properties;
  const [first = ''] = (city ?? sigungu ?? '').normalize().trim().split(' ');
  const district = findDistrict(first);
  return district?.sido.startsWith(sido?.normalize() ?? '')
    ? district.name
    : undefined;
}
