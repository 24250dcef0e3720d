/** Shorter names than this are too easily alike. */
const LEAST_SLIPPED = 3;

/**
 * Jobs, courses or lanes that differ only in case, spacing or a mark outside a
 * number have one key: `SP-12.5` is `sp 12.5`. Blank is no job.
 */
export function jobKeyOf(name: string): string {
  return name
    .normalize()
    .replace(/\s|(?<=[^\d\s.,-]\s?)[.,-]|(?<=\d\s?)[.,-](?!\s?\d)/g, '')
    .toLowerCase();
}

/** The used names that hold what is typed, one for each job, in their order. */
export function namesToOffer(used: readonly string[], typed: string): string[] {
  const part = jobKeyOf(typed);
  const byKey = new Map<string, string>();
  for (const name of used) {
    const key = jobKeyOf(name);
    if (key && (key.includes(part) || isSlipOf(name, typed)) && !byKey.has(key))
      byKey.set(key, name.trim());
  }
  byKey.delete(part);
  return [...byKey.values()];
}

const digits = (key: string): string => key.replace(/\D/g, '');
const letters = (key: string): string => [...key].sort().join('');

/** Whether two names differ by one letter left out, by a word added, or by the order of their letters. */
export function isSlipOf(name: string, other: string): boolean {
  const [short = '', long = ''] = [name, other]
    .map(jobKeyOf)
    .sort((a, b) => a.length - b.length);
  if (short === long || short.length < LEAST_SLIPPED) return false;
  return (
    digits(short) === digits(long) &&
    (long.includes(short) ||
      letters(short) === letters(long) ||
      [...long].some(
        (_, at) => long.slice(0, at) + long.slice(at + 1) === short
      ))
  );
}

/** Whether one lane's key is blank, the other in another order, or short for it, as `nb` is for `northbound`. */
export function mayBeOneLane(key: string, other: string): boolean {
  const [short = '', long = ''] = [key, other].sort(
    (a, b) => a.length - b.length
  );
  if (short !== '' && digits(short) !== digits(long)) return false;
  if (letters(short) === letters(long)) return true;
  let at = 0;
  return [...short].every((letter) => (at = long.indexOf(letter, at) + 1) > 0);
}
