import * as v from 'valibot';

import {STAGES} from '../../domain/stage';
import {OperatorError} from '../errors';

const FORMAT = 1;

/** A zone as it was last seen. Addresses are kept as written, and compared anew. */
const KnownZoneSchema = v.object({
  /** The part of the id after the dataset. */
  key: v.string(),
  code: v.string(),
  district: v.string(),
  name: v.string(),
  address: v.string(),
  stage: v.nullable(v.picklist(STAGES)),
  /** The date of its first milestone, or empty. */
  since: v.string(),
  /** A hash of its row alone, without what is remembered from earlier ones. */
  seenAs: v.optional(v.string(), ''),
  /** False once it has left the feed. It stays, so that its id is never reused. */
  listed: v.boolean(),
});

const RegistrySchema = v.object({
  format: v.literal(FORMAT),
  zones: v.record(v.string(), v.array(KnownZoneSchema)),
  /** Works' codes that start with 0, which a spreadsheet would strip. */
  paddedCodes: v.record(v.string(), v.array(v.string())),
});

export type KnownZone = v.InferOutput<typeof KnownZoneSchema>;

/** Every id ever given, by dataset. Favourites and alerts hang on it. */
export type Registry = v.InferOutput<typeof RegistrySchema>;

export function parseRegistry(stored: unknown): Registry {
  if (stored === undefined) return {format: FORMAT, zones: {}, paddedCodes: {}};
  const result = v.safeParse(RegistrySchema, stored);
  if (result.success) return result.output;
  throw new OperatorError(
    "The package's project ids were written by a newer redevmap. Upgrade, so that no id is lost.",
  );
}
