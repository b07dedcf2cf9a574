import { useContext, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';

/** False on a screen that another one hides. Unlike `useIsFocused`, it works outside navigation. */
export function useScreenActive(): boolean {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}
