import {statSync} from 'node:fs';

import {OperatorError} from '../errors';
import {FEEDS} from '../feeds';
import {type Kind, privatePath} from '../package';
import {connect, type Env} from '../providers/connection';
import {isSampleDir} from '../sample/marker';

type Options = {dataDir?: string; outDir: string; env: Env};

const LOOPBACK = /^https?:\/\/(127\.0\.0\.1|localhost|\[::1\])[:/]/;

/** Whether a sync with these settings gives real or made-up projects. */
export function kindOf({dataDir, env}: Omit<Options, 'outDir'>): Kind {
  const isFolder = (path: string) =>
    statSync(path, {throwIfNoEntry: false})?.isDirectory();
  if (dataDir !== undefined && !isFolder(dataDir)) {
    throw new OperatorError(`There is no data folder at ${dataDir}.`);
  }
  const connections = FEEDS.flatMap(feed => connect(feed.provider, env) ?? []);
  const madeUp = dataDir ? isSampleDir(dataDir) : connections.length === 0;
  const standIn = connections.length > 0 && env.PROVIDER_SAMPLE === '1';
  if (!madeUp && !standIn) return 'real';

  const live = connections.find(({baseUrl}) => !LOOPBACK.test(baseUrl));
  if (live && !standIn) {
    throw new OperatorError(
      `${dataDir} is a made-up sample, which cannot be mixed with a real feed. Unset ${live.provider.keyVariable}, or pass a real data folder.`,
    );
  }
  if (dataDir && !madeUp) {
    throw new OperatorError(
      `The stand-in's made-up projects cannot be mixed with the real data in ${dataDir}. Leave out --data.`,
    );
  }
  return 'sample';
}

/** With neither keys nor a data folder, writes the sample into the package. */
export async function resolveDataDir(
  options: Options,
): Promise<{dataDir: string | undefined; kind: Kind}> {
  const kind = kindOf(options);
  if (options.dataDir || kind === 'real')
    return {dataDir: options.dataDir, kind};
  const dataDir = privatePath(options.outDir, 'sample');
  const {writeSample} = await import('../sample');
  await writeSample(dataDir);
  return {dataDir, kind};
}
