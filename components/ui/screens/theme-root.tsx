import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar } from 'expo-status-bar';

import { ChosenThemeContext, useChosenTheme } from '@/hooks/use-theme';
import { setColorScheme } from '@/services/device/color-scheme';
import { setWindowColor } from '@/services/device/window';
import { useSettings } from '@/store/settings';

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useChosenTheme();
  const windowColor = theme.colors.screen[1];
  const appearance = useSettings((settings) => settings.appearance);
  useEffect(() => setColorScheme(appearance), [appearance]);
  useEffect(() => setWindowColor(windowColor), [windowColor]);
  return (
    <ChosenThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ChosenThemeContext>
  );
}
