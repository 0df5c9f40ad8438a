import {type AdminDong, type Area, type Gazetteer} from './gazetteer';
import {townKey} from './nameIndex';
import {areasUnder} from './offices';
import {isWithin, type Scope} from './scope';

/** An administrative dong, with the legal dongs that it covers. */
export type Office = AdminDong & {areas: Area[]};

/** One thing that a name can mean. It has an area, an office or both. */
export type Meaning = {area?: Area; office?: Office};

type Query = {name: string; town?: string; scope: Scope};

/** Every reading of a name that is as good as the best. Two are ambiguous. */
export function findAreas(gazetteer: Gazetteer, query: Query): Meaning[] {
  for (const read of [asLegal, asAdministrative, asFormer, inAnotherTown]) {
    const meanings = read(gazetteer, query);
    if (meanings.length > 0) return meanings;
  }
  return [];
}

const isInTown = ({town}: Query, actual: string) =>
  !town || townKey(town) === townKey(actual);

function asLegal({areasByName}: Gazetteer, query: Query): Meaning[] {
  // Within an eup, 금곡동 is a slip for 금곡리 and not the dong across town.
  const name = query.town ? query.name.replace(/동$/, '리') : query.name;
  return areasByName
    .get(name)
    .filter(
      area =>
        isWithin(query.scope, area.district) && isInTown(query, area.town),
    )
    .map(area => ({area}));
}

function asAdministrative(gazetteer: Gazetteer, query: Query): Meaning[] {
  const meanings = parentNames(query.name).flatMap(name =>
    asLegal(gazetteer, {...query, name}),
  );
  const name = query.name.replace(/(?<=..)제(?=\d)/, '');
  for (const dong of gazetteer.adminDongs.get(name)) {
    if (!isWithin(query.scope, dong.district)) continue;
    const office = {...dong, areas: areasUnder(gazetteer, dong)};
    const parent = meanings.find(({area}) => area?.district === dong.district);
    if (parent) parent.office = office;
    else meanings.push({office});
  }
  return meanings;
}

function asFormer({formerNames}: Gazetteer, query: Query): Meaning[] {
  const areas = formerNames
    .get(query.name)
    .filter(
      ({area, town}) =>
        isWithin(query.scope, area.district) && isInTown(query, town),
    )
    .map(({area}) => area);
  return [...new Set(areas)].map(area => ({area}));
}

/** Eups split and vanish, so a name counts under another eup of its city too. */
function inAnotherTown(gazetteer: Gazetteer, query: Query): Meaning[] {
  if (!query.town) return [];
  const towns = gazetteer.townsByName.get(query.town);
  return asLegal(gazetteer, {...query, town: undefined}).filter(({area}) =>
    towns.some(district => district === area?.district),
  );
}

/** The legal names that a numbered name may stand for: 철산동 for 철산2동. */
function parentNames(name: string): string[] {
  const [, street, ga] = /^(.+?)동?(\d)가(?:제?\d?동)?$/.exec(name) ?? [];
  if (street) return ['동', '', '로'].map(end => `${street}${end}${ga}가`);
  const [, stem, kind] = /^(.+?)(?:[\d·.,]+|본)([동리])$/.exec(name) ?? [];
  if (!stem) return [];
  // 창신제2동 and 목동2동, but 홍제2동.
  const stems = new Set([stem, stem.replace(/(?<=.)[제동]$/, '')]);
  return [...stems].map(each => each + kind);
}

/** An eup is too large to stand for an address, unless it is one ri. */
export function soleRiOf(
  gazetteer: Gazetteer,
  town: string,
  scope: Scope,
): Area | undefined {
  const [ri, second] = gazetteer.areasByTown
    .get(town)
    .filter(area => isWithin(scope, area.district));
  // Only boundaries show that the eup has no other ri.
  return ri?.shape && !second ? ri : undefined;
}
