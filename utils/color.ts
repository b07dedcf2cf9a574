import { AppError } from './app-error';

/** A typed colour as `#rrggbb`, or null while it is not one. */
export function typedColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  return digits ? `#${digits}` : null;
}

export function requireColor(text: string): string {
  const color = typedColor(text);
  if (!color) throw new AppError('common.errors.badColor');
  return color;
}

function luminance(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** WCAG contrast of two `#rrggbb` colours, from 1 to 21. */
export function contrastRatio(a: string, b: string): number {
  const [one, other] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(one, other) / Math.min(one, other);
}

/** Black or white, whichever reads better on the colour. Never under 4.5:1. */
export function inkOn(background: string): string {
  const [white, black] = ['#ffffff', '#000000'];
  return contrastRatio(background, white) >= contrastRatio(background, black) ? white : black;
}

/** The colour at an opacity from 0 to 1. */
export function withOpacity(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/**
 * A ground for a large area of the colour. Black on a mid-tone passes but reads poorly, so one
 * that is nearly dark enough for white text is deepened until it is.
 */
export function fillOf(hex: string): string {
  const deepen = (channel: string): string =>
    Math.round(parseInt(channel, 16) * 0.85)
      .toString(16)
      .padStart(2, '0');
  const deeper = hex.replace(/[0-9a-f]{2}/gi, deepen);
  return inkOn(hex) === inkOn(deeper) ? hex : deeper;
}

/** The colour as an edge on that ground, or the fallback where it would all but vanish. */
export function edgeOn(ground: string, hex: string, fallback: string): string {
  return contrastRatio(ground, hex) < 1.6 ? fallback : hex;
}
