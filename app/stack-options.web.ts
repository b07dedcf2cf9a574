import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * This presentation leaves the screens beneath laid out. Otherwise they get `display: none`, and
 * a list there, measuring every row as no height at all, goes on to draw them all.
 */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};
