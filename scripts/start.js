import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {ensureBuilt, ROOT} from './ensureInstalled.js';

ensureBuilt();

// In this process, so that a signal to it reaches the server.
const cli = join(ROOT, 'dist', 'cli.js');
process.argv.splice(1, 1, cli, 'start');
await import(pathToFileURL(cli).href);
