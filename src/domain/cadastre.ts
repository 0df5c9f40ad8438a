import * as v from 'valibot';

/** `GET /cadastre`: which parcel tiles exist. Not found if none were drawn. */
export const CadastreSchema = v.object({
  version: v.pipe(v.string(), v.regex(/^\w{1,64}$/)),
  minZoom: v.number(),
  maxZoom: v.number(),
  /** A tile's side in points. The image may hold more pixels than that. */
  tileSize: v.number(),
  /** The `[x, y]` tiles at `coverageZoom` that hold parcels. */
  coverage: v.array(v.tuple([v.number(), v.number()])),
  coverageZoom: v.number(),
});

export type Cadastre = v.InferOutput<typeof CadastreSchema>;

export function tilePathTemplate({version}: Pick<Cadastre, 'version'>): string {
  return `/tiles/${version}/{z}/{x}/{y}.png`;
}
