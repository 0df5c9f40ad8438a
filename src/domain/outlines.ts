import * as v from 'valibot';

const position = v.tuple([v.number(), v.number()]);

/** `GET /outlines`: GeoJSON with one feature per district. */
export const OutlinesSchema = v.object({
  type: v.literal('FeatureCollection'),
  features: v.array(
    v.object({
      type: v.literal('Feature'),
      properties: v.object({
        district: v.string(),
        /** Where the name is drawn: longitude, latitude. */
        label: position,
      }),
      geometry: v.object({
        type: v.literal('MultiPolygon'),
        coordinates: v.array(v.array(v.array(position))),
      }),
    }),
  ),
});

export type Outlines = v.InferOutput<typeof OutlinesSchema>;
