import {LINE_SHADES} from './style';

/** A small picture of palette indices, one to a byte. */
export type Sprite = {width: number; height: number; shades: Uint8Array};

/**
 * A square picture held as PNG scanlines of 4-bit palette indices. Drawing
 * costs only the pixels that get ink, where a canvas pays for all of them.
 */
export class Bitmap {
  readonly scanlines: Buffer;
  blank = true;
  private readonly stride: number;

  constructor(readonly side: number) {
    // Each scanline begins with its filter type, which stays 0.
    this.stride = side / 2 + 1;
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
    const bottom = Math.min(last, Math.floor(Math.max(y0, y1) + reach));
    const west = Math.max(0, Math.floor(Math.min(x0, x1) - reach));
    const east = Math.min(last, Math.floor(Math.max(x0, x1) + reach));
    const flat = Math.abs(dy) < 1e-6;
    const slope = flat ? 0 : dx / dy;
    const spread = flat ? Infinity : reach / Math.abs(dy);

    for (let y = top; y <= bottom; y++) {
      const down = y + 0.5 - y0;
      const middle = x0 + down * slope - 0.5;
      const from = Math.max(west, middle - spread);
      const to = Math.min(east, middle + spread);
      for (let x = Math.ceil(from) | 0; x <= to; x++) {
        const right = x + 0.5 - x0;
        const along = right * dx + down * dy;
        let away = Math.abs(right * dy - down * dx);
        if (along < 0 || along > length) {
          const beyond = along < 0 ? along : along - length;
          away = Math.sqrt(away * away + beyond * beyond);
        }
        const shade = ((reach - away) * LINE_SHADES + 0.5) | 0;
        if (shade > 0)
          this.raise(x, y, shade < LINE_SHADES ? shade : LINE_SHADES);
      }
    }
  }

  stamp({width, height, shades}: Sprite, left: number, top: number): void {
    const right = Math.min(this.side, left + width);
    const bottom = Math.min(this.side, top + height);
    for (let y = Math.max(0, top); y < bottom; y++) {
      const row = (y - top) * width - left;
      for (let x = Math.max(0, left); x < right; x++) {
        const shade = shades[row + x]!;
        if (shade > 0) this.raise(x, y, shade);
      }
    }
  }

  private raise(x: number, y: number, shade: number): void {
    const at = y * this.stride + 1 + (x >> 1);
    const shift = (~x & 1) << 2;
    const pair = this.scanlines[at]!;
    const old = (pair >> shift) & 15;
    if (shade > old) this.scanlines[at] = pair + ((shade - old) << shift);
    this.blank = false;
  }
}
