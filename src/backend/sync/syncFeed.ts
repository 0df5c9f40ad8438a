import {join} from 'node:path';

import {NO_DATA_DATE} from '../../domain/dataDate';
import {OperatorError} from '../errors';
import type {Feed} from '../feeds/feed';
import {connect, type Env} from '../providers/connection';
import type {Aids} from './aids';
import {assemble} from './assemble';
import {correctAddresses} from './corrections';
import {newestDate} from './editions';
import {fileSource} from './fromFiles';
import {emptyMemory, type Memory} from './memory';
import type {Source} from './part';
import type {Registry} from './registry';
import type {Entry, Notes} from './report';
import {refuseShrink} from './shrink';
import {openTables} from './tables';

type FeedJob = {
  dataDir: string | undefined;
  env: Env;
  acceptShrink: boolean;
  aids: Aids;
  /** Updated only if the feed succeeds. */
  registry: Registry;
  last: Memory;
  lastCount: number;
  notes: Notes;
};

async function openSource(feed: Feed, job: FeedJob): Promise<Source> {
  const connection = connect(feed.provider, job.env);
  if (connection) {
    const {apiSource} = await import('./fromApi');
    return apiSource(connection, job.notes);
  }
  if (job.dataDir) {
    return fileSource(
      join(job.dataDir, 'feeds', feed.dataset),
      feed,
      job.notes,
    );
  }
  throw new OperatorError(
    `Set ${feed.provider.keyVariable}, or pass --data with the provider's download in feeds/${feed.dataset}/.`,
  );
}

/** One feed, from its source to its projects. Throws what must not be published. */
export async function syncFeed(
  feed: Feed,
  job: FeedJob,
): Promise<{entries: Entry[]; memory: Memory}> {
  const {aids, registry, last, acceptShrink, notes} = job;
  const lost = last.aids.find(name => aids.failures.has(name));
  if (lost && !acceptShrink) {
    throw new OperatorError(
      `Its positions would be worse without the ${lost} that it had before. To publish it anyway, use --accept-shrink.`,
    );
  }

  const next = emptyMemory();
  const source = await openSource(feed, job);
  const loaded = await feed.load(
    openTables({source, last, next, acceptShrink, notes}),
  );
  const rows = correctAddresses(loaded.drafts, feed, aids.corrections, notes);
  const date = loaded.date ?? (newestDate(rows) || NO_DATA_DATE);
  const {geocoder} = aids;
  const {entries, remember} = assemble(feed, rows, {geocoder, registry, date});
  if (!acceptShrink) refuseShrink('The dataset', job.lastCount, entries.length);

  // Otherwise a broken file would hand over to an older edition lying beside it.
  const worse = entries.length < job.lastCount || date < last.date;
  if (source.damaged && worse && !acceptShrink) {
    throw new OperatorError(
      'The files that could be read hold less than its last version.',
    );
  }

  remember();
  next.date = date;
  if (!aids.failures.has('reference')) next.aids.push('reference');
  if (entries.some(entry => entry.corrected)) next.aids.push('corrections');
  return {entries, memory: next};
}
