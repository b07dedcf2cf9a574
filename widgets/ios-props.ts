import { COLOR_SETS, type ColorSet } from '@/constants/theme';
import type { FrontCard } from '@/types/front-card';

type Inks = Pick<ColorSet, 'card' | 'text' | 'muted' | 'accent'>;

/** An iOS layout can reach nothing outside itself, so the theme travels with the card. */
export type IosProps = FrontCard & { light: Inks; dark: Inks };

const inksOf = ({ card, text, muted, accent }: ColorSet): Inks => ({ card, text, muted, accent });

export function toIosProps(card: FrontCard): IosProps {
  return { ...card, light: inksOf(COLOR_SETS.light.normal), dark: inksOf(COLOR_SETS.dark.normal) };
}
