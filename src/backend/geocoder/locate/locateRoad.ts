import {mainOf, toLotNumber} from '../address/lotNumber';
import type {Site} from '../address/parseSite';
import type {Gazetteer} from '../places/gazetteer';
import {findBuilding, MAX_BUILDING_GAP} from '../points/findBuilding';
import {confine} from './confine';
import type {Match, Scope} from './match';

/** 남문로69번길 leaves 남문로 at number 69. */
const BRANCH = /^(.+?)(\d+)번길$/;

export function locateRoad(
  {roads}: Gazetteer,
  name: string,
  {number, underground}: Site,
  scope: Scope,
): Match | undefined {
  if (!number) return undefined;
  const named = (wanted: string) =>
    roads.get(wanted).filter(road => scope.includes(road.district));
  const [road, rival] = named(name);
  if (rival) return undefined;

  const spot = road && confine(findBuilding(road.points, number), road);
  // Road names recur all over the country, so the number must bear one out.
  if (!scope.isNamed && spot?.precision !== 'exact') return undefined;
  if (road && spot) {
    // Below ground is another address, though at the same point of the road.
    const precision = underground ? 'nearby' : spot.precision;
    return {place: road, number, underground, spot: {...spot, precision}};
  }

  const [, trunkName = '', at] = BRANCH.exec(name) ?? [];
  const [trunk] = named(trunkName);
  const junction = toLotNumber(Number(at), 0);
  const start =
    trunk && junction && confine(findBuilding(trunk.points, junction), trunk);
  if (!start || mainOf(number) > MAX_BUILDING_GAP) {
    return road && {place: road, number, underground};
  }
  return {
    place: road ?? {...trunk, name},
    number,
    underground,
    spot: {...start, precision: 'nearby'},
  };
}
