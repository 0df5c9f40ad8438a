/** With no glyph server, MapLibre draws text in the system's fonts. */
export const LABEL_FONT = [
  'Noto Sans CJK KR',
  'Apple SD Gothic Neo',
  'Malgun Gothic',
  'sans-serif',
];

export const DRAWS_LATIN_OFFLINE: boolean = true;

export const NEEDS_TOKEN: boolean = false;
