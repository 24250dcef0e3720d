/** Names that differ only in case or spacing have one key. Blank is no job. */
export function jobKeyOf(name: string): string {
  return name.normalize().replace(/\s/g, '').toLowerCase();
}

/** A mix is written with its hyphen or without: `SP-12.5` is `sp 12.5`. */
export function courseKeyOf(name: string): string {
  return jobKeyOf(name).replaceAll('-', '');
}

/** The used names that hold what is typed, one for each job, in their order. */
export function namesToOffer(used: readonly string[], typed: string): string[] {
  const part = courseKeyOf(typed);
  const byKey = new Map<string, string>();
  for (const name of used) {
    const key = jobKeyOf(name);
    if (key && courseKeyOf(name).includes(part) && !byKey.has(key))
      byKey.set(key, name.trim());
  }
  byKey.delete(jobKeyOf(typed));
  return [...byKey.values()];
}
