import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Stack } from '@/components/ui/layout/stack';
import { FOLDED, foldedStart } from '@/utils/markdown/fold';
import { parseMarkdown } from '@/utils/markdown/parse';
import { markSpoilers } from '@/utils/markdown/spoilers';

import { Blocks } from './blocks';
import { LookContext, type MarkdownLook, RevealSpoilerContext } from './look';

/** What each "Show more" adds: many pages, yet quick to draw. */
const STEP = { characters: 20_000, lines: 400 };

type Props = MarkdownLook & {
  text: string;
  /** For a screen that shows nothing but this text: it starts with many pages open. */
  unfolded?: boolean;
};

/** What someone wrote, as they meant it. It has links of its own, so keep it out of a `Touchable`. */
export function Markdown({ text, unfolded, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const first = { text, steps: unfolded ? 1 : 0, revealed: [] as number[] };
  const [kept, setOpened] = useState(first);
  // A list reuses a row for other text, whose spoilers nobody has asked to see.
  const opened = kept.text === text ? kept : first;
  const { steps, revealed } = opened;
  const marked = markSpoilers(text, revealed);
  const shown = foldedStart(marked, {
    characters: FOLDED.characters + steps * STEP.characters,
    lines: FOLDED.lines + steps * STEP.lines,
  });
  const hasMore = shown.length < marked.length;
  const reveal = (number: number): void =>
    setOpened({ ...opened, revealed: [...revealed, number] });

  return (
    <LookContext value={look}>
      <RevealSpoilerContext value={reveal}>
        <Stack gap="sm">
          <Blocks blocks={parseMarkdown(shown)} />
          {(hasMore || steps > first.steps) && (
            <Button
              small
              variant="secondary"
              label={t(hasMore ? 'markdown.more' : 'markdown.less')}
              onPress={() => setOpened({ ...opened, steps: hasMore ? steps + 1 : first.steps })}
            />
          )}
        </Stack>
      </RevealSpoilerContext>
    </LookContext>
  );
}
