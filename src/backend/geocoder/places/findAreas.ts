import type {Shape} from '../points/shape';
import {
  type AdminDong,
  type Area,
  type Gazetteer,
  isTown,
  townKey,
} from './gazetteer';

/** What a name can mean, within one district. */
export type Meaning = {
  /** Likeliest first. Several only for an administrative dong. */
  areas: Area[];
  /** The administrative dong's boundary. */
  within?: Shape;
};

type Query = {name: string; town?: string; inScope(district: string): boolean};

/** Every reading of a name that is as good as the best. Two are ambiguous. */
export function findAreas(gazetteer: Gazetteer, query: Query): Meaning[] {
  const legal = findLegal(gazetteer, query);
  if (legal.length > 0) return legal.map(area => ({areas: [area]}));

  const parents = parentNames(query.name).flatMap(name =>
    findLegal(gazetteer, {...query, name}),
  );
  const offices = gazetteer.adminDongs
    .get(query.name.replace(/(?<=..)제(?=\d)/, ''))
    .filter(office => query.inScope(office.district));
  const districts = new Set([...parents, ...offices].map(a => a.district));
  if (districts.size > 0) {
    return [...districts].map(district => {
      const office = offices.find(each => each.district === district);
      const named = parents.filter(area => area.district === district);
      const covered = office ? areasUnder(gazetteer, office) : [];
      return {
        areas: [...new Set([...named, ...covered])],
        within: office?.shape,
      };
    });
  }

  const successors = gazetteer.formerNames
    .get(query.name)
    .filter(
      ({town, area}) => query.inScope(area.district) && inTown(query, town),
    )
    .map(({area}) => area);
  return [...new Set(successors)].map(area => ({areas: [area]}));
}

const inTown = (query: Query, town: string) =>
  !query.town || townKey(query.town) === townKey(town);

function findLegal(gazetteer: Gazetteer, query: Query): Area[] {
  const found = gazetteer.areasByName
    .get(query.name)
    .filter(area => query.inScope(area.district));
  // Only a ri lies in a town, and only some files say in which.
  return found.filter(area => !area.town || inTown(query, area.town));
}

/** The legal names that a numbered name may stand for: 철산동 for 철산2동. */
function parentNames(name: string): string[] {
  const [, street, ga] = /^(.+?)동?(\d)가(?:제?\d?동)?$/.exec(name) ?? [];
  if (street) return ['동', '', '로'].map(end => `${street}${end}${ga}가`);
  const [, stem, kind] = /^(.+?)(?:[\d·.,]+|본)([동리])$/.exec(name) ?? [];
  if (!stem) return [];
  // 창신제2동, but 홍제2동 and 목동2동.
  return [...new Set([stem, stem.replace(/(?<=.)[제동]$/, '')])].map(
    each => each + kind,
  );
}

const SAMPLES_PER_SIDE = 16;
/** Less than this is a sliver between two files' simplified borders. */
const MIN_SHARE = 0.03;
const overlaps = new WeakMap<AdminDong, Area[]>();

/** The legal dongs that an office covers, largest share first. */
function areasUnder(gazetteer: Gazetteer, office: AdminDong): Area[] {
  const known = overlaps.get(office);
  if (known) return known;
  const [west, south, east, north] = office.shape.bounds;
  const samples = Array.from({length: SAMPLES_PER_SIDE ** 2}, (_, index) => {
    const row = Math.floor(index / SAMPLES_PER_SIDE) + 0.5;
    const column = (index % SAMPLES_PER_SIDE) + 0.5;
    return {
      lat: south + ((north - south) * row) / SAMPLES_PER_SIDE,
      lng: west + ((east - west) * column) / SAMPLES_PER_SIDE,
    };
  }).filter(point => office.shape.contains(point));

  const areas = gazetteer.areas
    .filter(area => area.district === office.district && !isTown(area.name))
    .map(area => {
      const {shape, points} = area;
      const centre = shape?.centre ?? points.at(points.size >> 1);
      const share =
        samples.filter(point => shape?.contains(point)).length / samples.length;
      const isInside = centre !== undefined && office.shape.contains(centre);
      return {area, share: isInside ? Math.max(share, MIN_SHARE) : share};
    })
    .filter(({share}) => share >= MIN_SHARE)
    .sort((a, b) => b.share - a.share)
    .map(({area}) => area);
  overlaps.set(office, areas);
  return areas;
}
