import { createContext } from 'react';

import type { Tone } from '@/components/ui/display/app-text';

export type MarkdownLook = {
  variant?: 'body' | 'caption';
  tone?: Tone;
  /** For text on a member's colour. Links then keep this colour too. */
  color?: string;
};

export const LookContext = createContext<MarkdownLook>({});
export const RevealSpoilerContext = createContext<(number: number) => void>(() => undefined);
