import type { ViewProps } from 'react-native';

/** Props that hide a covered view from screen readers. */
export function outOfReach(covered: boolean): ViewProps {
  // Otherwise a view that only lays out is flattened away while uncovered, and
  // all that it holds is moved to a new parent at each change.
  return { 'aria-hidden': covered, collapsable: false };
}
