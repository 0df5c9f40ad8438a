import {realpathSync} from 'node:fs';

import {ensureBuilt, ROOT} from './ensureInstalled.js';

// npm runs `prepare` after every install in the checkout too. Only a package
// that is leaving it, packed or as another project's dependency, needs dist/.
const {npm_command: command = '', npm_config_local_prefix: project = ROOT} =
  process.env;
const packing = ['pack', 'publish'].includes(command);
const asDependency = realpathSync(project) !== realpathSync(ROOT);

if (packing || asDependency) ensureBuilt();
