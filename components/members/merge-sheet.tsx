import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Section } from '@/components/ui/layout/section';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Outcome } from '@/store/run-service';

export type MergePair = { fromId: string; intoId: string; onMerged: (stayingId: string) => void };

type Props = MergePair & {
  title: string;
  message: string;
  /** A row with enough in it to tell two of one name apart. */
  row: (id: string) => ReactElement;
  merge: (fromId: string, intoId: string) => Promise<Outcome<void>>;
  children?: ReactNode;
};

/** Shows which of two members or groups stays, and lets that be turned round, before merging. */
export function MergeSheet({
  title,
  message,
  row,
  merge,
  onMerged,
  children,
  ...ids
}: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [{ fromId, intoId }, setPair] = useState(ids);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function confirm(): Promise<void> {
    setIsBusy(true);
    const outcome = await merge(fromId, intoId);
    setIsBusy(false);
    if (!outcome.ok) return setProblem(outcome.message);
    close();
    onMerged(intoId);
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={t('members.merge.confirm')} busy={isBusy} onPress={confirm} />}
    >
      <Section title={t('members.merge.stays')}>{row(intoId)}</Section>
      <Section title={t('members.merge.goes')}>{row(fromId)}</Section>
      <Button
        small
        variant="quiet"
        icon="swap-vertical"
        label={t('members.merge.swap')}
        disabled={isBusy}
        onPress={() => setPair({ fromId: intoId, intoId: fromId })}
      />
      <AppText size={14} tone="muted">
        {message}
      </AppText>
      {children}
      {problem && <Notice isError message={problem} />}
    </Sheet>
  );
}
