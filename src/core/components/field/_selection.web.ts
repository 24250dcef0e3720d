import type { TextInput } from 'react-native';

export function select(input: TextInput, start: number, end: number): void {
  if (input instanceof HTMLInputElement) input.setSelectionRange(start, end);
}

/** Reports, just before each edit, whether it replaces the whole text. */
export function watchReplacing(
  input: TextInput,
  report: (replacing: boolean) => void
): void {
  if (!(input instanceof HTMLInputElement)) return;
  input.addEventListener('beforeinput', () =>
    report(
      input.selectionStart === 0 && input.selectionEnd === input.value.length
    )
  );
}
