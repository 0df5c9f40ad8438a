import type {Point} from '../../../domain/geo';
import type {Sigungu} from '../address/sigungu';
import {PointTable} from '../points/pointTable';
import type {Shape} from '../points/shape';
import {NameIndex, townKey} from './nameIndex';

/** A legal dong or ri: the area within which lots are numbered. */
export type Area = {
  district: string;
  /** One, unless the city has no gu or the dong is split between two. */
  gus: Set<string>;
  /** The eup or myeon of a ri, else empty. */
  town: string;
  /** Empty if only a cadastre knows the area, by its code. */
  name: string;
  shape?: Shape;
  /** Its district's boundary. */
  border?: Shape;
  points: PointTable;
};

export type Road = {
  district: string;
  gus: Set<string>;
  name: string;
  border?: Shape;
  points: PointTable;
};

/** An administrative dong: an office's territory, with no lots of its own. */
export type AdminDong = {
  district: string;
  gus: Set<string>;
  name: string;
  shape: Shape;
  border?: Shape;
};

/** The middle of its boundary, else of its lots. */
export const centreOf = (area: Area): Point | undefined =>
  area.shape?.centre ?? area.points.middle();

export const hasPosition = (area: Area): boolean =>
  area.shape !== undefined || area.points.size > 0;

export const isTown = (name: string): boolean => /[읍면]$/.test(name);

/** Every place that the reference data names, merged across its files. */
export class Gazetteer {
  readonly areas: Area[] = [];
  readonly areasByName = new NameIndex<Area>();
  readonly areasByTown = new NameIndex<Area>();
  /** The district of each eup and myeon, former ones included. */
  readonly townsByName = new NameIndex<string>();
  /** Former codes included. */
  readonly areasByCode = new Map<string, Area>();
  /** Names no longer in use, with the area that each one became. */
  readonly formerNames = new NameIndex<{town: string; area: Area}>();
  readonly adminDongs = new NameIndex<AdminDong>();
  readonly roads = new NameIndex<Road>();
  readonly districtShapes = new Map<string, Shape>();

  /** `fullName` is `청운동` or `소흘읍 이가팔리`. */
  findArea(district: string, fullName: string): Area | undefined {
    const {town, name} = splitName(fullName);
    return this.areasByName
      .get(name)
      .find(a => a.district === district && townKey(a.town) === townKey(town));
  }

  /** Finds the area or makes it. The first spelling of its name stays. */
  ensureArea({district, gu}: Sigungu, fullName: string): Area {
    let area = fullName ? this.findArea(district, fullName) : undefined;
    if (!area) {
      const points = new PointTable();
      const border = this.districtShapes.get(district);
      area = {district, gus: new Set(), ...splitName(fullName), border, points};
      this.areas.push(area);
      if (fullName) this.areasByName.add(area.name, area);
      if (area.town) {
        this.areasByTown.add(area.town, area);
        this.townsByName.add(area.town, district);
      }
    }
    // A boundary file's gu is newer than any other file's.
    if (gu && !area.shape) area.gus.add(gu);
    return area;
  }

  ensureRoad({district, gu}: Sigungu, name: string): Road {
    const road =
      this.roads.get(name).find(each => each.district === district) ??
      this.roads.add(name, {
        district,
        gus: new Set(),
        name: name.replaceAll(' ', ''),
        border: this.districtShapes.get(district),
        points: new PointTable(),
      });
    if (gu) road.gus.add(gu);
    return road;
  }
}

export function splitName(fullName: string): {town: string; name: string} {
  const words = fullName.trim().split(/\s+/);
  const town = words.length > 1 && isTown(words[0]!) ? words.shift()! : '';
  return {town, name: words.join('')};
}
