import type { ViewProps } from 'react-native';

/** Props that hide a covered view from screen readers. */
export function outOfReach(covered: boolean): ViewProps {
  return { 'aria-hidden': covered };
}
