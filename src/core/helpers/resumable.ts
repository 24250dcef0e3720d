import { keysOf } from './records';

/**
 * Remembers its last call, as `memoizeOne` does. A call that differs is shown
 * the last one, so that it can carry on from what the two share.
 */
export function resumable<Given extends Record<string, unknown>, Result>(
  work: (given: Given, last?: Given & { readonly result: Result }) => Result
): (given: Given) => Result {
  let last: (Given & { readonly result: Result }) | undefined;
  return (given) => {
    if (!last || keysOf(given).some((key) => given[key] !== last?.[key]))
      last = { ...given, result: work(given, last) };
    return last.result;
  };
}
