import {findDistrict} from '../districts';
import {localitiesIn, withoutLot} from '../locality';
import type {Project} from '../project';
import {following, type Term} from './terms';
import {findTerm, indexTexts, type TextIndex} from './textIndex';

export type ProjectIndex = {
  names: TextIndex;
  /** Many projects share a place, so each place is indexed once. */
  placeOf: Uint32Array;
  /** A place's names, one by one. */
  places: TextIndex;
  /**
   * The same run together, as in 마포구공덕동. Only a run's start counts, or 구미
   * would find 강북구 미아동.
   */
  runs: TextIndex;
};

/** No key types it, so no word matches across two place names. */
const BETWEEN = '\u0001';

const SUFFIXES: Record<string, string> = {구: 'gu', 시: 'si', 군: 'gun'};

function englishNames(district: string): string[] {
  const stem = findDistrict(district)?.english.split('-')[0];
  const suffix = SUFFIXES[district.slice(-1)];
  return stem ? [`${stem}-${suffix}`, stem + suffix] : [];
}

function placeTexts({district, sido, address, searchAddress}: Project) {
  const localities = localitiesIn(searchAddress ?? address, sido);
  const below = localities.join('');
  return {
    place: [
      district,
      ...englishNames(district),
      ...new Set([...localities, ...localitiesIn(address, sido)]),
    ].join(BETWEEN),
    run: ['', district + below, district.slice(0, -1) + below, below].join(
      BETWEEN,
    ),
  };
}

export function indexProjects(projects: Project[]): ProjectIndex {
  const lineOf = new Map<string, number>();
  const lines: {place: string; run: string}[] = [];
  const placeOf = new Uint32Array(projects.length);

  projects.forEach((project, position) => {
    const {district, address, searchAddress} = project;
    const key = `${district}\n${withoutLot(address)}\n${searchAddress && withoutLot(searchAddress)}`;
    let line = lineOf.get(key);
    if (line === undefined) {
      line = lines.push(placeTexts(project)) - 1;
      lineOf.set(key, line);
    }
    placeOf[position] = line;
  });

  return {
    names: indexTexts(projects.map(({name}) => name)),
    placeOf,
    places: indexTexts(lines.map(({place}) => place)),
    runs: indexTexts(lines.map(({run}) => run)),
  };
}

/** Keeps the positions whose name or place matches each term. */
export function searchProjects(
  {names, placeOf, places, runs}: ProjectIndex,
  terms: Term[],
  positions: number[],
): number[] {
  let kept = positions;
  for (const term of terms) {
    if (kept.length === 0) break;
    const inName = findTerm(names, term);
    const inPlace = findTerm(places, term);
    findTerm(runs, following(BETWEEN, term), inPlace);
    kept = kept.filter(at => inName[at] === 1 || inPlace[placeOf[at]!] === 1);
  }
  return kept;
}
