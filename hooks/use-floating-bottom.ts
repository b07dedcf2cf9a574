import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { onKeyboardChange } from '@/services/device/keyboard';

import { useLayout } from './use-layout';

/**
 * How far above the window's bottom the crisis button and toasts float. Neither system resizes
 * the window for the keyboard, so they rise with it, exactly as screens and sheets do.
 */
export function useFloatingBottom(): number {
  const { bottom } = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => onKeyboardChange(bottom, setKeyboardHeight), [bottom]);
  return useLayout().crisisButtonBottom + keyboardHeight;
}
