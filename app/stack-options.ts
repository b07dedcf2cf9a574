import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** No modal presentation: on a phone it would cover the crisis button. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
