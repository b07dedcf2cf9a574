import type { TextStyle } from 'react-native';

/** A phone's multiline field grows by itself. */
export const GROWS_WITH_TEXT: TextStyle = {};
