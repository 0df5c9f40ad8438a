import type {Point} from '../../../domain/geo';
import type {Precision} from '../../../domain/project';
import type {LotNumber} from '../../lotNumber';

/** The known place that a site means, and where it is if that is known too. */
export type Match = {
  place: {district: string; gus: Set<string>; town?: string; name: string};
  number?: LotNumber;
  underground?: boolean;
  spot?: Point & {precision: Precision; surveyed?: boolean};
};

export const isPrecise = (match?: Match): boolean =>
  match?.spot !== undefined && match.spot.precision !== 'area';
