import {inspect} from 'node:util';

import {OperatorError} from './errors';

/** What to print for an error. Only a fault in this program shows its stack. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return inspect(error);
  const fromSystem = 'syscall' in error;
  return error instanceof OperatorError || fromSystem
    ? error.message
    : (error.stack ?? error.message);
}
