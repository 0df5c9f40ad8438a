import {OperatorError} from '../errors';

/** Throws if more than a fifth has gone, which a faulty export is likelier to cause than the world. */
export function refuseShrink(what: string, before: number, now: number): void {
  if (now * 5 >= before * 4) return;
  throw new OperatorError(
    `${what} shrank from ${before} to ${now}, by more than a fifth. If that is real, sync once with --accept-shrink.`,
  );
}
