import {distinct} from '../distinct';
import {findDistrict} from '../districts';
import {localitiesIn, withoutLot} from '../locality';
import type {Project} from '../project';
import {indexTexts, type TextIndex} from './indexTexts';
import {patternOf} from './pattern';
import type {Term} from './terms';
import {allOf, matchLines} from './textIndex';

export type ProjectIndex = {
  /** Projects share names and places. These give each position's lines. */
  nameOf: number[];
  placeOf: number[];
  /** Each place's line in `districts`. */
  districtOf: number[];
  names: TextIndex;
  districts: TextIndex;
  /** A place's names below the district, one by one. */
  places: TextIndex;
  /**
   * All its names run together, as in 마포구공덕동. Only a run's start counts, or 구미
   * would find 강북구 미아동.
   */
  runs: TextIndex;
};

/** No key types it, so no word matches across two place names. */
const BETWEEN = '\u0001';

const SUFFIXES: Record<string, string> = {구: 'gu', 시: 'si', 군: 'gun'};

/** 마포구, mapo-gu and mapogu. */
function districtText(name: string): string {
  const stem = findDistrict(name)?.english.split('-')[0];
  const suffix = SUFFIXES[name.slice(-1)];
  return stem ? [name, `${stem}-${suffix}`, stem + suffix].join(BETWEEN) : name;
}

function placeTexts({district, sido, address, searchAddress}: Project) {
  const localities = localitiesIn(searchAddress ?? address, sido);
  const below = localities.join('');
  const others =
    address === searchAddress
      ? []
      : localitiesIn(address, sido).filter(name => !localities.includes(name));
  const runs = [district + below, district.slice(0, -1) + below];
  if (localities.length > 1) runs.push(below);
  return {
    district,
    place: localities.concat(others).join(BETWEEN),
    run: BETWEEN + runs.join(BETWEEN),
  };
}

/** Projects with the same key have the same place texts. */
function placeKey({district, address, searchAddress}: Project): string {
  const source = `${district}\n${withoutLot(address)}`;
  return searchAddress === null || searchAddress === address
    ? source
    : `${source}\n${withoutLot(searchAddress)}`;
}

export function indexProjects(projects: Project[]): ProjectIndex {
  const names = distinct(projects.map(({name}) => name));
  const addresses = distinct(projects, projects.map(placeKey));
  const texts = addresses.values.map(placeTexts);
  const places = distinct(
    texts,
    texts.map(({place, run}) => place + run),
  );
  const districts = distinct(places.values.map(({district}) => district));
  return {
    nameOf: names.numbers,
    placeOf: addresses.numbers.map(address => places.numbers[address]!),
    districtOf: districts.numbers,
    names: indexTexts(names.values),
    districts: indexTexts(districts.values.map(districtText)),
    places: indexTexts(places.values.map(({place}) => place)),
    runs: indexTexts(places.values.map(({run}) => run)),
  };
}

/** A single character needs no run to be found. */
function openingARun(term: Term): Term {
  return term
    .filter(pattern => pattern.length > 1)
    .map(pattern => patternOf(BETWEEN, false).concat(pattern));
}

/** Keeps the positions whose name or place matches each term. */
export function searchProjects(
  {nameOf, placeOf, districtOf, names, districts, places, runs}: ProjectIndex,
  terms: Term[],
  positions: number[],
): number[] {
  const byName = matchLines(names, terms);
  const byDistrict = matchLines(districts, terms);
  const byPlace = new Int32Array(districtOf.map(line => byDistrict[line]!));
  matchLines(places, terms, byPlace);
  matchLines(runs, terms.map(openingARun), byPlace);
  const all = allOf(terms);
  return positions.filter(
    at => (byName[nameOf[at]!]! | byPlace[placeOf[at]!]!) === all,
  );
}
