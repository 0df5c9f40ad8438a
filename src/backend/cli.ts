#!/usr/bin/env node
import {Command} from 'commander';

import {description, version} from '../../package.json';
import {register as geocode} from './commands/geocode';
import {register as sample} from './commands/sample';
import {register as serve} from './commands/serve';
import {register as standIn} from './commands/standIn';
import {register as start} from './commands/start';
import {register as sync} from './commands/sync';
import {register as tiles} from './commands/tiles';
import {describeFailure} from './failure';

const program = new Command('redevmap')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see the options.');

start(program);
sync(program);
tiles(program);
geocode(program);
serve(program);
sample(program);
standIn(program);

// `redevmap geocode | head` closes the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
