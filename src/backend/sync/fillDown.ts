import type {Draft} from '../feeds/feed';
import {squash} from '../feeds/text';
import {groupBy} from '../groupBy';

/** Real neighbours come in threes and fours. */
const LONG_RUN = 10;
/** Enough, when the run is nearly all that its district has. */
const SHORT_RUN = 6;
/** Rows leave the feed or are mended, and leave holes in a run. */
const MAX_STEP = 3;
const MOST = 0.8;

type Numbered = {zone: Draft; pattern: string; number: number};

/** Dragging a cell counts up its last number and repeats the rest. */
function numbered(zone: Draft): Numbered {
  const match = /^(.*\D)(\d{1,5})(\D*)$/.exec(squash(zone.address));
  const pattern = match ? `${match[1]}#${match[3]}` : '';
  return {zone, pattern, number: Number(match?.[2])};
}

function runsOf(rows: Numbered[]): Numbered[][] {
  const runs: Numbered[][] = [];
  for (const row of rows.sort((a, b) => a.number - b.number)) {
    const run = runs.at(-1);
    if (run && row.number - run.at(-1)!.number <= MAX_STEP) run.push(row);
    else runs.push([row]);
  }
  return runs;
}

/** 목동1단지, 목동2단지 and so on: one estate, which really is on lots in a row. */
function isSeries(run: Numbered[]): boolean {
  const stems = groupBy(
    run,
    ({zone}) => squash(zone.name).split(/\d/)[0] ?? '',
  );
  return [...stems.values()].some(group => group.length >= run.length * MOST);
}

function isFillDown(run: Numbered[], districtRows: number): boolean {
  const lots = new Set(run.map(row => row.number)).size;
  const span = run.at(-1)!.number - run[0]!.number + 1;
  const needed = run.length >= districtRows * MOST ? SHORT_RUN : LONG_RUN;
  return lots >= needed && lots >= span * MOST && !isSeries(run);
}

/**
 * The zones whose addresses a spreadsheet made up: many unrelated names on
 * consecutive lots. Row order is no evidence, since a feed can be re-sorted.
 */
export function findFillDowns(zones: Draft[]): Draft[][] {
  return [...groupBy(zones, zone => zone.district).values()].flatMap(rows =>
    [...groupBy(rows.map(numbered), row => row.pattern).values()]
      .flatMap(runsOf)
      .filter(run => isFillDown(run, rows.length))
      .map(run => run.map(row => row.zone)),
  );
}
