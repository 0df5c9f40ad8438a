import {spawnSync} from 'node:child_process';

import {ensureBrowser} from './ensureBrowser.js';
import {ensureBuilt, ROOT} from './ensureInstalled.js';

/** @param {string} script */
function passes(script) {
  console.log(`\n## ${script}`);
  const {status, signal} = spawnSync('npm', ['run', '-s', script], {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

/** Without a browser the other suites still run, and the whole fails. */
function whyNoBrowser() {
  try {
    ensureBrowser();
    return null;
  } catch (error) {
    return /** @type {Error} */ (error).message;
  }
}

ensureBuilt();
const noBrowser = whyNoBrowser();

const results = {
  'test:node': passes('test:node'),
  'test:app': passes('test:app'),
  'test:browser': !noBrowser && passes('test:browser'),
};

console.log();
for (const [script, passed] of Object.entries(results)) {
  console.log(`${script}: ${passed ? 'passed' : 'FAILED'}`);
  if (!passed) process.exitCode = 1;
}
if (noBrowser) console.error(noBrowser);
