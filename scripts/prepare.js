import {existsSync, realpathSync} from 'node:fs';
import {join} from 'node:path';

import {ensureBuilt, ROOT, runStep} from './ensureInstalled.js';

// An install for the backend alone has neither the tool nor what it patches.
const patcher = join(ROOT, 'node_modules', 'patch-package', 'index.js');
if (existsSync(patcher))
  runStep(process.execPath, [patcher, '--error-on-fail']);

// npm runs `prepare` after every install in the checkout too. Only a package
// that is leaving it, packed or as another project's dependency, needs dist/.
const {npm_command: command = '', npm_config_local_prefix: project = ROOT} =
  process.env;
const packing = ['pack', 'publish'].includes(command);
const asDependency = realpathSync(project) !== realpathSync(ROOT);

if (packing || asDependency) ensureBuilt();
