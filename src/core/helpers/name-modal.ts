import type { View } from 'react-native';

/** A phone's modal window needs no name of its own. */
export function nameModal(_inside: View | null, _name: string): void {}
