import fc from 'fast-check';

const between = (min: number, max: number) =>
  fc.integer({min: min * 1e5, max: max * 1e5}).map(whole => whole / 1e5);

/** In and around Seoul. */
export const points = fc.record({lat: between(37, 38), lng: between(126, 128)});

export const zooms = between(6, 18);
