import type {Point} from '../../domain/geo';
import type {Precision} from '../../domain/project';
import type {LotNumber} from './address/lotNumber';
import {looksLikeRoad, type Site} from './address/parseSite';
import {findAreas, type Meaning} from './places/findAreas';
import type {Area, Gazetteer} from './places/gazetteer';
import {estimateLot} from './points/estimateLot';

export type Match = {
  place: Pick<Area, 'district' | 'gus' | 'name'> & {town?: string};
  number?: LotNumber;
  fix?: Point & {precision: Precision};
};

export function locateLot(
  {areas, within}: Meaning,
  number?: LotNumber,
): Match | undefined {
  const [area] = areas;
  if (!area) return undefined;
  const centre = (within ?? area.shape)?.centre;
  const fix =
    (number ? estimateLot(area.points, number) : undefined) ??
    (centre && {...centre, precision: 'area' as const});
  return {place: area, number, fix};
}

export function locateSite(
  gazetteer: Gazetteer,
  site: Site,
  inScope: (district: string) => boolean,
): Match | undefined {
  const {town, names} = site;
  const [name] = names;
  if (!name) return undefined;
  const number = names.length === 1 ? site.number : undefined;
  const roads = gazetteer.roads
    .get(name)
    .filter(road => inScope(road.district));
  if (roads.length === 1 && number)
    return {
      place: roads[0]!,
      number,
      fix: estimateLot(roads[0]!.points, number),
    };
  let meanings = findAreas(gazetteer, {name, town, inScope});
  if (meanings.length === 0 && number && !looksLikeRoad(name))
    meanings = findAreas(gazetteer, {name: `${name}동`, town, inScope});
  return meanings.length === 1 ? locateLot(meanings[0]!, number) : undefined;
}
