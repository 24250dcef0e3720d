import type { View } from 'react-native';

/** Names the dialog around a view, for a library that gives no way to. */
export function nameModal(inside: View | null, name: string): void {
  if (!(inside instanceof Element)) return;
  inside.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
