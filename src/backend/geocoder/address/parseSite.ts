import {type LotNumber, toLotNumber} from '../../lotNumber';

/** What follows the city in an address. Nothing here is checked against data. */
export type Site = {
  /** The eup or myeon. */
  town?: string;
  /** Dongs, ris, roads and other words. The number belongs to the last. */
  names: string[];
  number?: LotNumber;
  /** A road address below ground, such as a station's. */
  underground?: boolean;
};

// 우면동 is no myeon: a glued one needs a ri or a road after it.
const TOWN =
  /^[가-힣]{1,4}?[읍면](?= |$|\d+(?![\d동])|[가-힣]+\d?리(?:$|[ \d산일]))|^[가-힣]{2}[읍면](?=[가-힣]{2,}\d*[로길])/;

const ROAD_PART =
  ' ?\\d+(?: ?번 ?[가-힣]?|[가-힣]{0,2})길|\\d+(?:번|대)?로|(?<=로) [가-힣]+\\d*길|(?<=로)[가-힣]*길';
const DONG_PART =
  '(?<!동) ?\\d{1,2}(?:[·.,]\\d)*[동리]|\\d{1,2}동' +
  '| ?\\d(?:[·.,]\\d)*가동?(?=$|[^가-힣]|산|일[원대])';
const NAME = new RegExp(
  `^(?:\\d[·.]?\\d+(?=[가-힣]*로))?[가-힣]+(?:${ROAD_PART}|${DONG_PART})*`,
);

/** Glued to a name, these belong to the number or to nothing. */
const GLUED =
  /(?<=.[동리가])산(?= ?\d+(?![가-힣]?[\d길로동]))|(?<=[로길])지하(?= ?\d)|(?<=.[동리가로길])(?:일원|일대)/;

const NUMBER =
  /^(산|지하)? ?(\d+)(?:(?:번지)?(?:-| ?의 ?)(\d+)| ?번지 ?(\d+) ?호)?(?!\d)/;

/** After these a number counts something else: floors, exits, blocks. */
const COUNTER =
  /^(?:[층호동통반차가]|[A-Za-z]{1,2}\b|\.\d|-?블[록럭]| ?(?:단지|구역|지구|공구|필지|번 ?출)|번?길)/;

const FILLER = /^(?:일원|일대|부근|인근|주변|관내|외|내|및)$/;
const MAX_NAMES = 4;

export function parseNumber(text: string): Partial<Site> | undefined {
  const match = NUMBER.exec(text);
  if (!match) return undefined;
  const prefix = match[1];
  const sub = match[3] ?? match[4];
  if (!sub && COUNTER.test(text.slice(match[0].length))) return undefined;
  return {
    number: toLotNumber(Number(match[2]), Number(sub ?? 0), prefix === '산'),
    underground: prefix === '지하',
  };
}

export function parseSite(text: string): Site {
  const town = TOWN.exec(text)?.[0];
  const names: string[] = [];
  let rest = text.slice(town?.length).replace(GLUED, ' $&').trimStart();
  let found: Partial<Site> | undefined;
  while (names.length < MAX_NAMES) {
    if (town || names.length > 0) found = parseNumber(rest);
    if (found) break;
    const name = NAME.exec(rest)?.[0];
    if (!name || FILLER.test(name)) break;
    names.push(name.replaceAll(' ', ''));
    rest = rest.slice(name.length).replace(/^[ .]/, '');
  }
  return {town, names, number: found?.number, underground: found?.underground};
}

export const looksLikeRoad = (name: string): boolean => /.[로길]$/.test(name);

export const looksLikeArea = (name: string): boolean =>
  /.(?:동|리|\d가)$/.test(name);

export const looksLikeEstate = (name: string): boolean =>
  /.(?:아파트|빌라|연립|맨션|주택|단지|타운)$/.test(name);
