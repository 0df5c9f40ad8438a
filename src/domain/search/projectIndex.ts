import {findDistrict} from '../districts';
import {localitiesIn, withoutLot} from '../locality';
import type {Project} from '../project';
import type {Term} from './terms';
import {findTerm, indexTexts, type TextIndex} from './textIndex';

export type ProjectIndex = {
  names: TextIndex;
  /** Many projects share a place, so each place is indexed once. */
  places: TextIndex;
  placeOf: Uint32Array;
};

/** No key types it, so no word matches across two place names. */
const BETWEEN = '\u0001';

function placeText({district, sido, address, searchAddress}: Project): string {
  const english = findDistrict(district)?.english;
  const suffix = {구: 'gu', 시: 'si', 군: 'gun'}[district.slice(-1)];
  const localities = localitiesIn(searchAddress ?? '', sido);
  return [
    // Joined, so that 마포구공덕동 is found without its space.
    district + localities.join(''),
    english ? `${english}-${suffix}${BETWEEN}${english}${suffix}` : '',
    ...(address === searchAddress ? [] : localitiesIn(address, sido)),
  ].join(BETWEEN);
}

export function indexProjects(projects: Project[]): ProjectIndex {
  const lineOf = new Map<string, number>();
  const places: string[] = [];
  const placeOf = new Uint32Array(projects.length);

  projects.forEach((project, position) => {
    const key = project.district + withoutLot(project.address);
    let line = lineOf.get(key);
    if (line === undefined) {
      line = places.push(placeText(project)) - 1;
      lineOf.set(key, line);
    }
    placeOf[position] = line;
  });

  return {
    names: indexTexts(projects.map(project => project.name)),
    places: indexTexts(places),
    placeOf,
  };
}

/** Keeps the positions whose name or place matches each term. */
export function searchProjects(
  {names, places, placeOf}: ProjectIndex,
  terms: Term[],
  positions: number[],
): number[] {
  let kept = positions;
  for (const term of terms) {
    if (kept.length === 0) break;
    const inName = findTerm(names, term);
    const inPlace = findTerm(places, term);
    kept = kept.filter(at => inName[at] === 1 || inPlace[placeOf[at]!] === 1);
  }
  return kept;
}
