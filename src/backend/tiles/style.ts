/** Raise this with any change to the pictures, so that caches let go of them. */
export const STYLE_VERSION = 1;

/** A tile's side in points. At 512, a tile's zoom is the map's own. */
export const TILE_POINTS = 512;

export type Level = {
  zoom: number;
  /** Pixels to a point. */
  density: number;
  linePoints: number;
  fontPoints: number;
};

/** A zoom 19 would be three tiles in four, for the numbers of a few tiny lots. */
export const LEVELS: Level[] = [
  {zoom: 15, density: 3, linePoints: 0.5, fontPoints: 10},
  {zoom: 16, density: 3, linePoints: 0.67, fontPoints: 10},
  {zoom: 17, density: 3, linePoints: 0.85, fontPoints: 11},
  {zoom: 18, density: 3, linePoints: 1, fontPoints: 11},
];

export const MIN_ZOOM = LEVELS[0]!.zoom;
export const MAX_ZOOM = LEVELS.at(-1)!.zoom;

export const HALO_POINTS = 1.1;

type Rgba = [number, number, number, number];

const LINE = [166, 92, 36] as const;
const INK = [92, 46, 12];

/** Where each ramp lies in the palette. */
export const LINE_SHADES = 3;
export const FIRST_HALO = LINE_SHADES + 1;
export const HALO_SHADES = 2;
export const FIRST_INK = FIRST_HALO + HALO_SHADES;
export const INK_SHADES = 5;

function ramp(shades: number, colourAt: (share: number) => Rgba): Rgba[] {
  return Array.from({length: shades}, (_, at) => colourAt((at + 1) / shades));
}

/**
 * At most 16 colours, from faintest to strongest. Drawing keeps the higher
 * index, so a border that two parcels share is no darker than any other.
 */
export const PALETTE: Rgba[] = [
  // Clear, but in the line's colour, or scaling would grey the line's edges.
  [...LINE, 0],
  ...ramp(LINE_SHADES, share => [...LINE, 255 * share]),
  ...ramp(HALO_SHADES, share => [255, 255, 255, 235 * share]),
  ...ramp(
    INK_SHADES,
    share => [...INK.map(part => 255 + (part - 255) * share), 255] as Rgba,
  ),
];
