import {join} from 'node:path';

import {describeFailure} from '../failure';
import {FEEDS} from '../feeds';
import {type Changes, type DataPackage, updatePackage} from '../package';
import type {Env} from '../providers/connection';
import {loadAids} from './aids';
import {parseMemory} from './memory';
import {parseRegistry} from './registry';
import {formatReport, listFailures, Notes, type Outcome} from './report';
import {resolveDataDir} from './source';
import {syncFeed} from './syncFeed';

export type SyncOptions = {
  dataDir?: string;
  outDir: string;
  env: Env;
  /** Publishes a dataset even if it has lost rows or reference data. */
  acceptShrink?: boolean;
  log(message: string): void;
  /** Takes the closing report. Without it, `log` does. */
  print?(report: string): void;
};

async function syncInto(dataPackage: DataPackage, options: SyncOptions) {
  const {dataDir, env, acceptShrink = false} = options;
  const registry = parseRegistry(await dataPackage.readState('ids'));
  const aids = await loadAids(dataDir);
  const {shortfall} = aids.geocoder;
  if (shortfall && !shortfall.total) options.log(shortfall.message);
  if (aids.outlines) dataPackage.prepare('outlines', aids.outlines);
  const changes = {
    datasets: {},
    failures: {},
    state: {ids: registry},
  } as Required<Pick<Changes, 'datasets' | 'failures' | 'state'>>;

  const outcomes = await Promise.all(
    FEEDS.map(async (feed): Promise<Outcome> => {
      const {dataset} = feed;
      const notes = new Notes();
      const kept = dataPackage.manifest.find(e => e.dataset === dataset)?.count;
      try {
        const last = parseMemory(await dataPackage.readState(dataset));
        const {entries, memory} = await syncFeed(feed, {
          ...{dataDir, env, acceptShrink, aids, registry, last, notes},
          lastCount: kept ?? 0,
        });
        const projects = entries.map(entry => entry.project);
        dataPackage.prepare(dataset, projects);
        changes.datasets[dataset] = projects;
        changes.state[dataset] = memory;
        changes.failures[dataset] = notes.problems[0];
        return {feed, notes, entries};
      } catch (error) {
        const failure = describeFailure(error);
        changes.failures[dataset] = failure;
        return {feed, notes, failure, kept};
      }
    }),
  );

  await dataPackage.publish({
    ...changes,
    outlines: aids.outlines,
    photosDir: dataDir && join(dataDir, 'photos'),
  });
  const failures = [
    ...new Set(aids.failures.values()),
    ...listFailures(outcomes),
  ];
  return {report: formatReport(outcomes), failures};
}

/**
 * Reads every feed and publishes those that are sound, all at once. `ok` is
 * false if anything failed, and `log` has then been told why.
 */
export async function runSync(options: SyncOptions): Promise<{ok: boolean}> {
  const {outDir, log, print = log} = options;
  const {dataDir, kind} = await resolveDataDir(options);
  const {report, failures} = await updatePackage({outDir, kind, log}, found =>
    syncInto(found, {...options, dataDir}),
  );
  print(report);
  if (kind === 'sample') log('These projects are made up.');
  for (const failure of failures) log(failure);
  return {ok: failures.length === 0};
}
