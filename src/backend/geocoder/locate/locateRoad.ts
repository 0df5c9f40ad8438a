import {mainOf, toLotNumber} from '../../lotNumber';
import type {Site} from '../address/parseSite';
import type {Gazetteer} from '../places/gazetteer';
import {isNamed, isWithin, type Scope} from '../places/scope';
import {findBuilding, MAX_BUILDING_GAP} from '../points/findBuilding';
import {confine} from './confine';
import type {Match} from './match';

/** 남문로69번길 leaves 남문로 at number 69. */
const BRANCH = /^(.+?)(\d+)번길$/;

export function locateRoad(
  {roads}: Gazetteer,
  name: string,
  {number, underground}: Site,
  scope: Scope,
): Match | undefined {
  if (!number) return undefined;
  const [road, rival] = roads
    .get(name)
    .filter(each => isWithin(scope, each.district));
  if (rival) return undefined;

  const spot = road && confine(findBuilding(road, number), road);
  // Road names recur all over the country, so the number must bear one out.
  if (!isNamed(scope) && spot?.precision !== 'exact') return undefined;
  if (road && spot) {
    // Below ground is another address, though at the same point of the road.
    const precision = underground ? 'nearby' : spot.precision;
    return {place: road, number, underground, spot: {...spot, precision}};
  }

  const [, trunkName = '', at] = BRANCH.exec(name) ?? [];
  const [trunk] = roads
    .get(trunkName)
    .filter(each => isWithin(scope, each.district));
  const junction = toLotNumber(Number(at), 0);
  const start =
    trunk && junction && confine(findBuilding(trunk, junction), trunk);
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
