import type { ReactElement } from 'react';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/display/app-text';
import { plainText } from '@/utils/markdown/plain-text';

/** A title or question. One that holds more than words, such as a spoiler, is shown as Markdown. */
export function WrittenHeading({ text }: { text: string }): ReactElement {
  if (plainText(text) !== text) return <Markdown text={text} />;
  return (
    <AppText selectable variant="heading" role="heading" aria-level={2}>
      {text}
    </AppText>
  );
}
