import {appendFileSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';

const MAX_HELD_NUMBERS = 2_000_000;

/** Lists of 32-bit floats by key, which move to disk when they grow large. */
export class Spool {
  private readonly held = new Map<number, number[]>();
  private readonly onDisk = new Set<number>();
  private heldCount = 0;

  constructor(
    private readonly dir: string,
    private readonly limit = MAX_HELD_NUMBERS,
  ) {}

  add(key: number, values: number[]): void {
    const list = this.held.get(key);
    if (list) for (const value of values) list.push(value);
    else this.held.set(key, [...values]);
    this.heldCount += values.length;
    if (this.heldCount > this.limit) this.flush();
  }

  keys(): number[] {
    return [...this.held.keys(), ...this.onDisk];
  }

  /** Gives a key's numbers in the order they came, and forgets them. */
  take(key: number): Float32Array {
    const path = join(this.dir, String(key));
    const saved = this.onDisk.delete(key)
      ? readFileSync(path)
      : Buffer.alloc(0);
    if (saved.length > 0) rmSync(path);
    const held = this.held.get(key) ?? [];
    this.held.delete(key);
    this.heldCount -= held.length;

    const values = new Float32Array(saved.length / 4 + held.length);
    new Uint8Array(values.buffer).set(saved);
    values.set(held, saved.length / 4);
    return values;
  }

  private flush(): void {
    mkdirSync(this.dir, {recursive: true});
    for (const [key, values] of this.held) {
      appendFileSync(
        join(this.dir, String(key)),
        new Uint8Array(new Float32Array(values).buffer),
      );
      this.onDisk.add(key);
    }
    this.held.clear();
    this.heldCount = 0;
  }
}
