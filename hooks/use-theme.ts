import { createContext, useContext, useEffect, useState } from 'react';
import { type TextStyle, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';
import { loadAsync } from 'expo-font';

import { CARD_SHADOW, COLOR_SETS, type ColorSet, DYSLEXIC_FONT } from '@/constants/theme';
import { ownTextScale } from '@/services/device/text-scale';
import { useSettings } from '@/store/settings';

export type Theme = {
  colors: ColorSet;
  isDark: boolean;
  highContrast: boolean;
  borderWidth: number;
  /** A card's ground, edge and shadow. */
  surface: ViewStyle;
  /** How much wider than usual text is, from its size and font. Layouts stack when it is large. */
  textScale: number;
  /**
   * The style for text of a size and weight, in the chosen font, grown with the system's text size
   * up to `maxScale`. Use it with `allowFontScaling={false}`: Android would cap the letters but not
   * their line, and heights worked out from the line would be too small.
   */
  font(size: number, weight: '400' | '600' | '700' | '800', maxScale?: number): TextStyle;
};

export const ChosenThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ChosenThemeContext);
  if (!theme) throw new Error('useTheme needs the theme provider');
  return theme;
}

const FONT_FILES = {
  [DYSLEXIC_FONT.regular]: require('@/assets/fonts/OpenDyslexic-Regular.otf'),
  [DYSLEXIC_FONT.bold]: require('@/assets/fonts/OpenDyslexic-Bold.otf'),
};
// OpenDyslexic is about a third wider than system fonts, and looks larger at the same size.
// Small text is not shrunk for that, or it would be harder to read in the font meant to help.
const DYSLEXIC = { size: 0.9, smallest: 13, width: 1.2, lineHeight: 1.55 };
const LINE_HEIGHT = 1.35;

function useDyslexicFont(): boolean {
  const wanted = useSettings((settings) => settings.font === 'dyslexic');
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (wanted) void loadAsync(FONT_FILES).then(() => setLoaded(true));
  }, [wanted]);
  return wanted && loaded;
}

/** Works the theme out from the settings and the system. Only the provider calls it. */
export function useChosenTheme(): Theme {
  const deviceScheme = useColorScheme();
  const appearance = useSettings((settings) => settings.appearance);
  const isDark = (appearance === 'device' ? deviceScheme : appearance) === 'dark';
  const highContrast = useSettings((settings) => settings.highContrast);
  const dyslexic = useDyslexicFont();
  const { fontScale } = useWindowDimensions();
  const [browserScale] = useState(ownTextScale);
  const scale = fontScale * browserScale;

  const colors = COLOR_SETS[isDark ? 'dark' : 'light'][highContrast ? 'highContrast' : 'normal'];
  const borderWidth = highContrast ? 2 : 1;
  return {
    colors,
    isDark,
    highContrast,
    borderWidth,
    surface: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth,
      boxShadow: highContrast ? undefined : CARD_SHADOW,
    },
    textScale: scale * (dyslexic ? DYSLEXIC.width : 1),
    font(size, weight, maxScale = Infinity) {
      const grown = size * Math.min(scale, maxScale);
      const shrunk = Math.max(grown * DYSLEXIC.size, Math.min(grown, DYSLEXIC.smallest));
      const fontSize = dyslexic ? shrunk : grown;
      if (!dyslexic) return { fontSize, lineHeight: fontSize * LINE_HEIGHT, fontWeight: weight };
      const fontFamily = weight === '400' ? DYSLEXIC_FONT.regular : DYSLEXIC_FONT.bold;
      return { fontSize, lineHeight: fontSize * DYSLEXIC.lineHeight, fontFamily };
    },
  };
}
