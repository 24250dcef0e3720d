import { useId } from 'react';

import type { PressProps, TappableProps } from '../components/tappable.types';
import { useGuardedPress } from './tap-guard';

/** A control's press handlers, under the rule for double taps. */
export function usePress({
  onPress,
  repeats,
  testID,
  'aria-label': label,
}: TappableProps): PressProps {
  // A control that is given another job is no longer the one first tapped.
  const control = [useId(), testID, label].join();
  return useGuardedPress(onPress, repeats ? control : undefined);
}
