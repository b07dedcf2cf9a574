import { Appearance } from 'react-native';

import type { Settings } from '@/types/settings';

/** Makes what the system draws for the app, such as pickers and the keyboard, follow the choice. */
export function setColorScheme(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'device' ? 'unspecified' : appearance);
}
