import * as v from 'valibot';

import {sigunguOfRow} from '../geocoder/address/sigungu';

const name = v.pipe(v.nullish(v.string(), ''), v.normalize(), v.trim());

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
  properties: v.object({sido: name, sigungu: name}),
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

/** Which of the 56 a boundary belongs to, by the geocoder's own rule. */
export function districtOf({properties}: Boundary): string | undefined {
  const {sido, sigungu} = properties;
  return sigunguOfRow(sido, sigungu)?.district;
}
