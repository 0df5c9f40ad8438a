// The rules of search, filter and sort, written for reading and not for speed.
// Letters come from es-hangul; nothing here shares code with the app's query.
import {disassemble} from 'es-hangul';

import {findDistrict} from '../src/domain/districts';
import type {FilterState} from '../src/domain/filter';
import {metresBetween, type Point} from '../src/domain/geo';
import {localitiesIn} from '../src/domain/locality';
import {isPlaced, type Project, RENEWAL_TYPES} from '../src/domain/project';
import {STAGES} from '../src/domain/stage';

const collator = new Intl.Collator('ko', {numeric: true});

const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[Ⅰ-Ⅻ]/g, numeral => String(numeral.charCodeAt(0) - 0x215f))
    .toLowerCase()
    .replace(/\s/g, '');

/** Whether `text` opens with `word`, whose last letter may be unfinished. */
function opensWith(text: string, word: string, typing: boolean): boolean {
  return [...word].every((letter, at) => {
    const [wanted, given] = [disassemble(letter), disassemble(text[at] ?? '')];
    if (at < word.length - 1) {
      return /[ㄱ-ㅎ]/.test(letter) ? given[0] === letter : given === wanted;
    }
    if (typing) return disassemble(text.slice(at, at + 2)).startsWith(wanted);
    // A finished word's open syllable still finds a closed one: 가 finds 강.
    const code = letter.charCodeAt(0) - 0xac00;
    const open = code >= 0 && code % 28 === 0;
    return /[ㄱ-ㅎ]/.test(letter)
      ? given[0] === letter
      : open
        ? Math.floor((text.charCodeAt(at) - 0xac00) / 28) === code / 28
        : given === wanted;
  });
}

function spellingsOf(word: string, typing: boolean, first: boolean): string[] {
  const spellings = [
    word,
    word.replace(/제(?=\d)/g, ''),
    word.replace(/(?<=[가-힣])(?=\d)/, '제'),
  ];
  if (!typing) return spellings;
  // The 제 of a number may be all that has been typed of it.
  const stems = spellings.flatMap(spelling => {
    const keys = disassemble(spelling.slice(-1));
    if (/[제ㅈ]$/.test(spelling)) return [spelling.slice(0, -1)];
    if (!keys.endsWith('ㅈ')) return [];
    const code = spelling.charCodeAt(spelling.length - 1);
    const without = code - (keys.endsWith('ㄴㅈ') ? 1 : 22);
    return [spelling.slice(0, -1) + String.fromCharCode(without)];
  });
  return spellings.concat(
    stems
      .filter(stem => stem !== '' || !first)
      .flatMap(stem => [...'123456789'].map(digit => stem + digit)),
  );
}

export function plainlyMatches(project: Project, query: string): boolean {
  const {name, district, address, searchAddress, sido} = project;
  const english = findDistrict(district)?.english.replace('-gu', '');
  const suffix = {구: 'gu', 시: 'si', 군: 'gun'}[district.slice(-1)];
  const localities = localitiesIn(searchAddress ?? address, sido);
  const tails = [
    ...[name, district, ...localities, ...localitiesIn(address, sido)],
    ...(english ? [`${english}-${suffix}`, `${english}${suffix}`] : []),
  ]
    .map(tidy)
    .flatMap(text => [...text].map((_, at) => text.slice(at)));
  const runs = [district, district.slice(0, -1), ''].map(
    head => head + localities.join(''),
  );

  const words = query.split(/\s+/).filter(Boolean).map(tidy);
  return words.every((word, at) => {
    const last = at === words.length - 1;
    if (at === 0 && !last && /^(서울(특별)?시?|경기도?)$/.test(word))
      return true;
    const typing = last && !query.endsWith(' ');
    return spellingsOf(word, typing, at === 0).some(spelling =>
      [...tails, ...runs].some(text => opensWith(text, spelling, typing)),
    );
  });
}

const phase = ({stage, status}: Project) => stage ?? status ?? 'no_status';

export function plainlyPasses(
  project: Project,
  filter: FilterState,
  all: Project[],
): boolean {
  const works = filter.datasets.includes('seoul_construction');
  const gyeonggi = filter.datasets.includes('gyeonggi_renewal');
  const seoul = filter.datasets.includes('seoul_renewal');
  const ofZones = (known: readonly string[]) => (value: string) =>
    known.includes(value) ? seoul || gyeonggi : works;
  const stages = filter.stages.filter(ofZones(STAGES));
  const allows = (chosen: string[], value: string | null) =>
    chosen.length === 0 || chosen.some(one => one === value);
  return (
    filter.datasets.includes(project.dataset) &&
    allows(filter.types.filter(ofZones(RENEWAL_TYPES)), project.type) &&
    allows(works ? filter.authorities : [], project.orderingAuthority) &&
    allows(
      filter.districts.filter(
        name =>
          (name.endsWith('구') ? seoul || works : gyeonggi) ||
          all.some(
            ({dataset, district}) =>
              district === name && filter.datasets.includes(dataset),
          ),
      ),
      project.district,
    ) &&
    allows(stages, phase(project)) &&
    (stages.length > 0 || project.status !== 'completed')
  );
}

const PHASE_ORDER = [
  ...STAGES.slice(0, -1),
  ...['planned', 'in_progress', 'completed', 'no_status', 'unknown'],
];

export function plainlySorted(
  projects: Project[],
  {sort}: FilterState,
  origin: Point | null,
): Project[] {
  const key = {
    stage: (project: Project) => PHASE_ORDER.indexOf(phase(project)),
    households: (project: Project) => -(project.households ?? 0),
    name: () => 0,
    // To the centimetre, so that rounding errors don't break a tie.
    distance: (project: Project) =>
      origin && isPlaced(project)
        ? Math.round(metresBetween(origin, project) * 100)
        : 1e12,
  }[sort];
  return [...projects].sort(
    (a, b) => key(a) - key(b) || collator.compare(a.name, b.name),
  );
}
