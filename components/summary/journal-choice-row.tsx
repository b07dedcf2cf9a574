import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { JournalChoice } from '@/types/summary';
import { plainText } from '@/utils/markdown/plain-text';

const TITLE_LENGTH = 80;

type Props = { choices: JournalChoice[]; chosen: string[]; onChange: (ids: string[]) => void };

/** Picks which of the period's journal entries go into the summary. */
export function JournalChoiceRow({ choices, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const { byId } = useMembers();
  const label = t('summary.journal');

  function pick(): void {
    const options = choices.map(({ id, title, memberId, createdAt }) => ({
      value: id,
      label: plainText(title, TITLE_LENGTH),
      detail: [format.date(createdAt), byId.get(memberId ?? '')?.label].filter(Boolean).join(' · '),
    }));
    open(
      <PickerSheet
        multiple
        title={label}
        options={options}
        values={chosen}
        onChange={onChange}
        emptyMessage={t('summary.noJournal')}
      />,
    );
  }

  return (
    <Row
      icon="book-outline"
      label={label}
      value={t('summary.someOf', { chosen: chosen.length, total: choices.length })}
      onPress={pick}
    />
  );
}
