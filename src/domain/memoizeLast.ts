/** Remembers the latest call, so that Map and List share one computation. */
export function memoizeLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: {args: Args; result: Result} | undefined;
  return (...args) => {
    if (
      last?.args.length !== args.length ||
      last.args.some((arg, index) => arg !== args[index])
    ) {
      last = {args, result: compute(...args)};
    }
    return last.result;
  };
}
