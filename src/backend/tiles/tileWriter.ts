import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';

import {Bitmap} from './bitmap';
import {encodePng} from './png';

/** Enough to keep Node's thread pool busy while the next tiles are drawn. */
const MAX_PENDING = 48;

/** Compresses and saves tiles in the background, reusing their bitmaps. */
export class TileWriter {
  tiles = 0;
  bytes = 0;
  private readonly pending: Promise<void>[] = [];
  private readonly folders = new Set<string>();
  private readonly spare = new Map<string, Bitmap[]>();

  constructor(private readonly dir: string) {}

  /** A tile on which `draw` leaves no ink is not saved. */
  async write(
    [zoom, x, y]: [number, number, number],
    {side, bits}: Pick<Bitmap, 'side' | 'bits'>,
    draw: (bitmap: Bitmap) => void,
  ): Promise<void> {
    const format = `${side} ${bits}`;
    const spare = this.spare.get(format) ?? [];
    this.spare.set(format, spare);
    const bitmap = spare.pop() ?? new Bitmap(side, bits);
    bitmap.clear();
    draw(bitmap);
    if (bitmap.blank) return void spare.push(bitmap);

    const folder = join(this.dir, String(zoom), String(x));
    if (!this.folders.has(folder)) mkdirSync(folder, {recursive: true});
    this.folders.add(folder);
    const saving = encodePng(bitmap).then(png => {
      spare.push(bitmap);
      this.tiles++;
      this.bytes += png.length;
      writeFileSync(join(folder, `${y}.png`), png);
    });
    // A failure is thrown when its turn to be awaited comes.
    saving.catch(() => {});
    this.pending.push(saving);
    // Compression takes several turns of the event loop, and stalls without them.
    await setImmediate();
    if (this.pending.length >= MAX_PENDING) await this.pending.shift();
  }

  /** Waits for every tile, also after a failure, so none lands in a removed folder. */
  async finish(): Promise<void> {
    await Promise.allSettled(this.pending);
    await Promise.all(this.pending);
  }
}
