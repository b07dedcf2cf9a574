import type { ViewProps, ViewStyle } from 'react-native';

// A phone needs none of these; the browser's twin of this file says what they are for.
export const PRESS_ON_SPACE: ViewProps = {};
export const NEVER_SCROLLED: ViewStyle = {};
export const PRESS_ON_ENTER: object = {};
