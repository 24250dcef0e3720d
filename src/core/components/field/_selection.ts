import type { TextInput } from 'react-native';

export function select(input: TextInput, start: number, end: number): void {
  input.setSelection(start, end);
}

/**
 * Phones report selection late, and a stale report would make a key replace
 * the one before it. There the field goes by focus alone.
 */
export function watchReplacing(
  _input: TextInput,
  _report: (replacing: boolean) => void
): void {}
