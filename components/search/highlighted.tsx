import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/display/app-text';
import { useTheme } from '@/hooks/use-theme';
import { findWord } from '@/utils/search-words';

type Props = { text: string; words: string[]; size?: number };

/** For inside an `AppText`: the text, with the first place of each search word marked. */
export function Highlighted({ text, words, size }: Props): ReactNode {
  const marked = { backgroundColor: useTheme().colors.inset };
  const spans = words
    .flatMap((word) => findWord(text, word) ?? [])
    .sort((a, b) => a.start - b.start);
  const pieces: ReactNode[] = [];
  let done = 0;
  for (const { start, end } of spans) {
    if (start < done) continue;
    pieces.push(
      text.slice(done, start),
      <AppText key={start} variant="strong" tone="accent" size={size} style={marked}>
        {text.slice(start, end)}
      </AppText>,
    );
    done = end;
  }
  return [...pieces, text.slice(done)];
}
