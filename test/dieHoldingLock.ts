import lockfile from 'proper-lockfile';

import {withLock} from '../src/backend/package/lock';

// Killed at either end of holding the lock, where a timed kill seldom lands.
const [outDir, moment] = process.argv.slice(2);
const die = () => process.kill(process.pid, 'SIGKILL');
const {lock} = lockfile;
lockfile.lock = async (...args) => {
  await lock(...args);
  if (moment === 'taking') die();
  return die;
};
await withLock({outDir, name: 'release'}, async () => {});
