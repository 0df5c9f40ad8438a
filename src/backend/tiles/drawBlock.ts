import type {Block, Label} from './blocks';
import type {Lettering} from './lettering';
import {MARGIN} from './mercator';
import {LEVELS, TILE_POINTS} from './style';
import type {TileWriter} from './tileWriter';

/** Half the widest line and its soft edge, in tiles. */
const LINE_MARGIN = 2 / TILE_POINTS;

/** Draws a block's tile and all beneath it. `lettering` has one entry a level. */
export function drawBlock(
  block: Block,
  lettering: Lettering[],
  writer: TileWriter,
): Promise<void> {
  const {edges} = block;

  // Each tile looks only at what its parent kept. `column` and `row` count
  // tiles of this depth from the block's corner.
  async function descend(
    depth: number,
    column: number,
    row: number,
    edgesAbove: number[],
    labelsAbove: Label[],
  ): Promise<void> {
    const level = LEVELS[depth];
    if (!level) return;
    const across = 2 ** depth;
    const overlaps = (a: number, b: number, start: number, margin: number) =>
      Math.max(a, b) * across >= start - margin &&
      Math.min(a, b) * across <= start + 1 + margin;
    const near = edgesAbove.filter(
      at =>
        overlaps(edges[at]!, edges[at + 2]!, column, LINE_MARGIN) &&
        overlaps(edges[at + 1]!, edges[at + 3]!, row, LINE_MARGIN),
    );
    const labels = labelsAbove.filter(
      ({x, y}) => overlaps(x, x, column, MARGIN) && overlaps(y, y, row, MARGIN),
    );
    if (near.length === 0 && labels.length === 0) return;

    const shown = labels.filter(({fromZoom}) => level.zoom >= fromZoom);
    const side = TILE_POINTS * level.density;
    const pixelX = (x: number) => (x * across - column) * side;
    const pixelY = (y: number) => (y * across - row) * side;
    await writer.write(
      [level.zoom, block.x * across + column, block.y * across + row],
      {side, bits: shown.length > 0 ? 4 : 2},
      bitmap => {
        for (const at of near) {
          bitmap.line(
            pixelX(edges[at]!),
            pixelY(edges[at + 1]!),
            pixelX(edges[at + 2]!),
            pixelY(edges[at + 3]!),
            level.linePoints * level.density,
          );
        }
        for (const {x, y, text} of shown) {
          lettering[depth]!.draw(bitmap, text, pixelX(x), pixelY(y));
        }
      },
    );

    for (const quarter of [0, 1, 2, 3]) {
      await descend(
        depth + 1,
        column * 2 + (quarter & 1),
        row * 2 + (quarter >> 1),
        near,
        labels,
      );
    }
  }

  const allEdges = Array.from({length: edges.length / 4}, (_, i) => i * 4);
  return descend(0, 0, 0, allEdges, block.labels);
}
