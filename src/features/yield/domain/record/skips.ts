/** Whether other lanes skip a move's gap too, by a segment's id. Stored a line each, as `+id` or `-id`. */
export function skipsIn(text: string | null): ReadonlyMap<string, boolean> {
  return new Map(
    text ? text.split('\n').map((line) => [line.slice(1), line[0] === '+']) : []
  );
}

export function withSkip(
  text: string | null,
  segmentId: string,
  skipped: boolean
): string {
  return [...new Map(skipsIn(text)).set(segmentId, skipped)]
    .map(([id, too]) => `${too ? '+' : '-'}${id}`)
    .join('\n');
}
