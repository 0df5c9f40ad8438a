// Where Mapbox on phones differs from MapLibre in a browser.

/** The Streets style's own, so its glyphs are the likeliest to be cached. */
export const LABEL_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

/** Mapbox draws Hangul from the phone's fonts, but downloads Latin letters. */
export const DRAWS_LATIN_OFFLINE: boolean = false;

/** Mapbox is reported to crash on Android when it has no token. */
export const NEEDS_TOKEN: boolean = true;
