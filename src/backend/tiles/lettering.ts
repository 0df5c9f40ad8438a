import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import {createRequire} from 'node:module';

import type {Bitmap, Sprite} from './bitmap';
import {
  FIRST_HALO,
  FIRST_INK,
  HALO_POINTS,
  HALO_SHADES,
  INK_SHADES,
  type Level,
} from './style';

/** Everything that a lot number is written with. */
const CHARACTERS = '0123456789-산';

/** A font file apiece, since the package splits its font by script. */
const LATIN = 'latin';
const KOREAN = 'korean';

type Glyph = {sprite: Sprite; height: number; advance: number};

/** Lot numbers at one level's size, stamped from glyphs that are drawn once. */
export class Lettering {
  private readonly glyphs: Map<string, Glyph>;
  /** The room around a glyph for its halo, in pixels. */
  private readonly padding: number;

  constructor({fontPoints, density}: Level) {
    const halo = HALO_POINTS * density;
    this.padding = Math.ceil(halo) + 1;
    this.glyphs = new Map(
      [...CHARACTERS].map(character => [
        character,
        drawGlyph(character, fontPoints * density, halo, this.padding),
      ]),
    );
  }

  /** In pixels. */
  widthOf(text: string): number {
    let width = 0;
    for (const character of text)
      width += this.glyphs.get(character)?.advance ?? 0;
    return width;
  }

  draw(bitmap: Bitmap, text: string, centreX: number, centreY: number): void {
    let left = Math.round(centreX - this.widthOf(text) / 2) - this.padding;
    for (const character of text) {
      const glyph = this.glyphs.get(character);
      if (!glyph) continue;
      bitmap.stamp(glyph.sprite, left, Math.round(centreY - glyph.height / 2));
      left += glyph.advance;
    }
  }
}

function bundledFamily(script: string): string {
  const family = `Lot numbers ${script}`;
  if (GlobalFonts.has(family)) return family;
  const file = createRequire(import.meta.url).resolve(
    `@fontsource/noto-sans-kr/files/noto-sans-kr-${script}-500-normal.woff2`,
  );
  if (!GlobalFonts.registerFromPath(file, family)) {
    throw new Error(`Cannot load the font ${file}`);
  }
  return family;
}

function drawGlyph(
  character: string,
  size: number,
  halo: number,
  padding: number,
): Glyph {
  const width = Math.ceil(size) + 2 * padding;
  const height = width;
  const context = createCanvas(width, height).getContext('2d');
  context.font = `${size}px "${bundledFamily(character === '산' ? KOREAN : LATIN)}"`;
  context.lineWidth = 2 * halo;
  context.lineJoin = 'round';
  context.strokeStyle = '#000';
  context.fillStyle = '#fff';
  // Digits stand 0.74 of the size high, so this centres them.
  const baseline = Math.round(height / 2 + size * 0.37);
  context.strokeText(character, padding, baseline);
  context.fillText(character, padding, baseline);

  const {data} = context.getImageData(0, 0, width, height);
  const inked: number[] = [];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const cover = data[pixel * 4 + 3]! / 255;
    const ink = Math.round((data[pixel * 4]! / 255) * cover * INK_SHADES);
    const glow = Math.round(cover * HALO_SHADES);
    const shade = ink ? FIRST_INK + ink - 1 : glow && FIRST_HALO + glow - 1;
    if (shade) inked.push(pixel % width, Math.floor(pixel / width), shade);
  }
  return {
    sprite: Uint8Array.from(inked),
    height,
    advance: Math.round(context.measureText(character).width),
  };
}
