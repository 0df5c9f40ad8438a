import {
  looksLikeArea,
  looksLikeEstate,
  looksLikeRoad,
  type Site,
} from '../address/parseSite';
import {findAreas, type Meaning, soleRiOf} from '../places/findAreas';
import type {Gazetteer} from '../places/gazetteer';
import {isNamed, type Scope} from '../places/scope';
import {locateLot} from './locateLot';
import {locateRoad} from './locateRoad';
import type {Match} from './match';

/** Tries the name that has the number, then the names before it. */
export function locateSite(
  gazetteer: Gazetteer,
  site: Site,
  scope: Scope,
): Match | undefined {
  const {names, town} = site;
  // With no district, an unknown first word may be a city elsewhere.
  if (
    !isNamed(scope) &&
    names.length > 1 &&
    findAreas(gazetteer, {name: names[0]!, town, scope}).length !== 1
  ) {
    return undefined;
  }

  let unplaced: Match | undefined;
  for (let at = names.length - 1; at >= 0; at--) {
    const name = names[at]!;
    const number = at === names.length - 1 ? site.number : undefined;
    if (number && looksLikeRoad(name)) {
      unplaced = locateRoad(gazetteer, name, site, scope);
      if (unplaced?.spot) return unplaced;
      if (unplaced) continue;
    }
    // 성포동예술인아파트; but in 성포동 현대동아파트 the dong is already named.
    const estate =
      isNamed(scope) && at === 0 && looksLikeEstate(name)
        ? /^.+?[동리]/.exec(name)?.[0]
        : undefined;
    let meanings = findAreas(gazetteer, {name: estate ?? name, town, scope});
    if (
      meanings.length === 0 &&
      isNamed(scope) &&
      number &&
      names.length === 1
    ) {
      meanings = respellings(name).flatMap(name =>
        findAreas(gazetteer, {name, town, scope}),
      );
    }
    if (meanings.length > 0) {
      const meaning = choose(meanings, scope);
      return meaning && locateLot(meaning, estate ? undefined : number);
    }
  }
  const area = town && !unplaced ? soleRiOf(gazetteer, town, scope) : undefined;
  return area
    ? locateLot({area}, names.length === 0 ? site.number : undefined)
    : unplaced;
}

/** 가리봉 for 가리봉동, 세종로동 for 세종로, and a former gu glued in front. */
function respellings(name: string): string[] {
  if (looksLikeRoad(name)) return [];
  const spellings = looksLikeArea(name)
    ? [name.replace(/(?<=로)동$/, ''), name.replace(/^.{1,3}구(?=..)/, '')]
    : [`${name}동`, `${name}리`];
  return spellings.filter(spelling => spelling !== name);
}

/** Only the gu can settle between two places of one name. */
function choose(meanings: Meaning[], {gu = ''}: Scope): Meaning | undefined {
  const [first, second] =
    meanings.length > 1
      ? meanings.filter(({area}) => area?.gus.has(gu))
      : meanings;
  return second ? undefined : first;
}
