import {LINE_SHADES} from './style';

/** The inked pixels of a picture under 256 a side, as `[x, y, palette index, …]`. */
export type Sprite = Uint8Array;

/**
 * A square picture held as PNG scanlines of palette indices. Drawing
 * costs only the pixels that get ink, where a canvas pays for all of them.
 */
export class Bitmap {
  readonly scanlines: Buffer;
  blank = true;
  private readonly stride: number;

  /** Two bits a pixel hold lines alone, and halve the work; text needs four. */
  constructor(
    readonly side: number,
    readonly bits: 2 | 4,
  ) {
    // Each scanline begins with its filter type, which stays 0.
    this.stride = (side * bits) / 8 + 1;
    this.scanlines = Buffer.alloc(this.stride * side);
  }

  clear(): void {
    if (!this.blank) this.scanlines.fill(0);
    this.blank = true;
  }

  /** An antialiased line with round ends. It may run off the picture. */
  line(x0: number, y0: number, x1: number, y1: number, width: number): void {
    const length = Math.sqrt((x1 - x0) ** 2 + (y1 - y0) ** 2);
    if (length === 0) return;
    const dx = (x1 - x0) / length;
    const dy = (y1 - y0) / length;
    const reach = width / 2 + 0.5;
    const last = this.side - 1;
    const top = Math.max(0, Math.floor(Math.min(y0, y1) - reach));
    const bottom = Math.min(last, Math.floor(Math.max(y0, y1) + reach)) | 0;
    const west = Math.max(0, Math.floor(Math.min(x0, x1) - reach));
    const east = Math.min(last, Math.floor(Math.max(x0, x1) + reach));
    const flat = Math.abs(dy) < 1e-6;
    const slope = flat ? 0 : dx / dy;
    const spread = flat ? Infinity : (reach - 0.5 / LINE_SHADES) / Math.abs(dy);

    // Shades fall off evenly with the distance from the line.
    const peak = reach * LINE_SHADES + 0.5;
    const fade = dy * LINE_SHADES;

    for (let y = top | 0; y <= bottom; y++) {
      const down = y + 0.5 - y0;
      const middle = x0 + down * slope - 0.5;
      const from = Math.ceil(Math.max(west, middle - spread)) | 0;
      const to = Math.floor(Math.min(east, middle + spread)) | 0;
      const right = from + 0.5 - x0;
      let along = right * dx + down * dy;
      let aside = (right * dy - down * dx) * LINE_SHADES;
      for (let x = from; x <= to; x++, along += dx, aside += fade) {
        let away = Math.abs(aside);
        if (along < 0 || along > length) {
          const beyond = (along < 0 ? along : along - length) * LINE_SHADES;
          away = Math.sqrt(away * away + beyond * beyond);
        }
        const shade = (peak - away) | 0;
        this.raise(x, y, shade - aboveZero(shade - LINE_SHADES));
      }
      if (from <= to) this.blank = false;
    }
  }

  stamp(sprite: Sprite, left: number, top: number): void {
    const {side} = this;
    for (let at = 0; at < sprite.length; at += 3) {
      const x = (left + sprite[at]!) | 0;
      const y = (top + sprite[at + 1]!) | 0;
      if (x < 0 || y < 0 || x >= side || y >= side) continue;
      this.raise(x, y, sprite[at + 2]!);
      this.blank = false;
    }
  }

  private raise(x: number, y: number, shade: number): void {
    const {bits} = this;
    const bit = x * bits;
    const at = y * this.stride + 1 + (bit >> 3);
    const shift = 8 - bits - (bit & 7);
    const byte = this.scanlines[at]!;
    const old = (byte >> shift) & ((1 << bits) - 1);
    this.scanlines[at] = byte + (aboveZero(shade - old) << shift);
  }
}

/** `Math.max(0, whole)` without a branch, which would be mispredicted often. */
function aboveZero(whole: number): number {
  return whole & ~(whole >> 31);
}
