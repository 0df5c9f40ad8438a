import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {ensureBuilt, ROOT} from './ensureInstalled.js';

// npm passes a stop signal only to the shell between us, which would leave the
// server holding its port.
if (process.env.npm_lifecycle_event === 'start') {
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}

ensureBuilt();

// In this process, so that a signal to it reaches the server.
const cli = join(ROOT, 'dist', 'cli.js');
process.argv.splice(1, 1, cli, 'start');
await import(pathToFileURL(cli).href);
