const DEFAULT_FONT_PX = 16;

/** React Native sizes text in pixels, which ignore the browser's text size unless we apply it. */
export function ownTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
}
