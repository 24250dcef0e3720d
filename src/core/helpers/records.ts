/* eslint-disable @typescript-eslint/consistent-type-assertions --
   `Object.keys` and `Object.fromEntries` forget the key type. */

export function keysOf<Key extends string>(
  record: Readonly<Partial<Record<Key, unknown>>>
): Key[] {
  return Object.keys(record) as Key[];
}

export function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value
): Record<Key, Value> {
  const entries = keys.map((key) => [key, valueOf(key)]);
  return Object.fromEntries(entries) as Record<Key, Value>;
}

export function mapValues<Key extends string, Value, Mapped>(
  record: Readonly<Record<Key, Value>>,
  map: (value: Value, key: Key) => Mapped
): Record<Key, Mapped> {
  return recordOf(keysOf(record), (key) => map(record[key], key));
}
