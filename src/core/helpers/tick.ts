import { selectionAsync } from 'expo-haptics';

/** A light haptic click, which a gloved finger cannot otherwise feel. */
export function tick(): void {
  selectionAsync().catch(() => {});
}
