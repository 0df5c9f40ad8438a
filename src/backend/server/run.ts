import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {OperatorError} from '../errors';
import {INSTALL_ROOT} from '../installRoot';
import {manifestOf, readRelease} from '../package/release';
import {log} from '../progress';
import {publicMapboxToken} from './configRoute';
import {startServer} from './index';
import {scheduleSyncs} from './schedule';

type RunOptions = {
  outDir: string;
  host: string;
  port: number;
  sync?: {everyMs: number; firstAfterMs: number; dataDir?: string};
};

/** Serves until the process is told to stop. */
export async function runServer(options: RunOptions): Promise<void> {
  const {outDir, host, port, sync} = options;
  const release = readRelease(outDir);
  if (!sync && !(release && manifestOf(release).length > 0)) {
    throw new OperatorError(
      `${outDir} holds no published data. Publish some with "redevmap sync --out ${outDir}".`,
    );
  }

  const webDir = join(INSTALL_ROOT, 'dist', 'web');
  const mapboxToken = publicMapboxToken(process.env);
  const server = await startServer({
    outDir,
    webDir,
    host,
    port,
    mapboxToken,
    log,
  });
  const stopSyncs =
    sync && scheduleSyncs({...sync, args: syncArgs(outDir, sync.dataDir), log});
  // Still listening after the first signal, because npm forwards a second.
  const told = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

  if (!existsSync(join(webDir, 'index.html'))) {
    log(
      'There is no browser build, so only data is served. "npm run build" makes one.',
    );
  }
  const what = release?.kind === 'sample' ? 'made-up sample data' : 'the data';
  console.log(`Serving ${what} in ${outDir}. Open ${server.url}`);

  await told;
  await Promise.all([stopSyncs?.(), server.close()]);
}

function syncArgs(outDir: string, dataDir?: string): string[] {
  const cli = [...process.execArgv, ...process.argv.slice(1, 2)];
  const data = dataDir ? [`--data=${dataDir}`] : [];
  return [...cli, 'sync', `--out=${outDir}`, ...data];
}
