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
    if (key && key.includes(part) && !byKey.has(key))
      byKey.set(key, name.trim());
  }
  byKey.delete(part);
  return [...byKey.values()];
}
