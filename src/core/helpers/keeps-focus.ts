import type { ViewProps } from 'react-native';

/** On phones, a tap on a view already leaves the focused input alone. */
export const KEEPS_FOCUS: ViewProps = {};
