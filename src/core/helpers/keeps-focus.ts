import type { ViewProps } from 'react-native';

/** On phones, a tap on a view already leaves the focused input alone. */
export const KEEPS_FOCUS: ViewProps = {};

/** Android takes the click action off a view that cannot be focused. */
export const SKIPPED_BY_TAB: Pick<ViewProps, 'tabIndex'> = {};
