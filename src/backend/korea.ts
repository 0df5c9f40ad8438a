import {type Bounds, type Point, withinBounds} from '../domain/geo';

const KOREA: Bounds = [124, 32.5, 132.5, 39];

/** A point beyond Korea comes of a wrong coordinate system or axis order. */
export const isInKorea = (point: Point): boolean => withinBounds(point, KOREA);
