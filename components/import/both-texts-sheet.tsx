import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';

type Props = { title: string; texts: Record<'here' | 'there', string> };

export function BothTextsSheet({ title, texts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      {(['here', 'there'] as const).map((side) => (
        <Stack key={side} gap="sm">
          <SectionTitle title={t(`importChoices.differences.${side}`)} />
          <Markdown text={texts[side] || t('importChoices.differences.empty')} />
        </Stack>
      ))}
    </Sheet>
  );
}
