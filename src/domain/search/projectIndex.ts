import {DISTRICTS} from '../districts';
import {localitiesIn, withoutLot} from '../locality';
import type {Project} from '../project';
import type {Term} from './terms';
import {indexTexts, markLines, scannerOf, type TextIndex} from './textIndex';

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

const IN_ENGLISH = new Map(
  DISTRICTS.map(({name, english}) => {
    const stem = english.split('-')[0];
    const suffix = SUFFIXES[name.slice(-1)];
    return [name, `${stem}-${suffix}${BETWEEN}${stem}${suffix}`];
  }),
);

function placeTexts({district, sido, address, searchAddress}: Project) {
  const localities = localitiesIn(searchAddress ?? address, sido);
  const below = localities.join('');
  const others =
    address === searchAddress
      ? []
      : localitiesIn(address, sido).filter(name => !localities.includes(name));
  return {
    place: [district, IN_ENGLISH.get(district)]
      .concat(localities, others)
      .join(BETWEEN),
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

function narrow(
  {names: {text, starts}, placeOf, places, runs}: ProjectIndex,
  term: Term,
  positions: number[],
): number[] {
  const scanner = scannerOf(term);
  const inPlace = markLines(places, scanner);
  markLines(runs, scannerOf(term, BETWEEN), inPlace);

  // Where the next match ends. One scan passes over every name before it.
  let end = 0;
  const kept: number[] = [];
  // An interpreter runs a plain loop quicker than `filter` with a closure.
  for (let index = 0, count = positions.length; index < count; index++) {
    const at = positions[index]!;
    if (inPlace[placeOf[at]!] === 0) {
      if (end <= starts[at]!) {
        scanner.lastIndex = starts[at]!;
        end = scanner.test(text) ? scanner.lastIndex : text.length;
      }
      if (end >= starts[at + 1]!) continue;
    }
    kept[kept.length] = at;
  }
  return kept;
}

/** Keeps the positions, which ascend, whose name or place matches each term. */
export function searchProjects(
  index: ProjectIndex,
  terms: Term[],
  positions: number[],
): number[] {
  return terms.reduce(
    (kept, term) => (kept.length > 0 ? narrow(index, term, kept) : kept),
    positions,
  );
}
