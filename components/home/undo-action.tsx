import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFronters } from '@/components/front/use-fronters';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { MINUTE } from '@/constants/time';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { getUndoableChange } from '@/services/front/front-undo';
import { describeChange, undoChange } from '@/store/front-actions';
import type { FrontChange } from '@/types/front';

import { PanelAction } from './panel-action';

/** After this long, whoever presses Undo may not be who made the change, or remember it. */
const STILL_IN_MIND = 5 * MINUTE;

function isStillInMind({ at }: FrontChange): boolean {
  return Date.now() - at < STILL_IN_MIND;
}

export function UndoAction(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { choose } = useDialog();
  const { data: change } = useData(getUndoableChange);
  const name = useFronters().namesOf(change?.memberIds ?? []);
  const label = t('common.undo');
  const what = change && describeChange(change, name);

  async function undo(): Promise<void> {
    if (!change) return;
    const isWanted =
      isStillInMind(change) ||
      (await choose({
        title: t('front.undo.title'),
        message: t('front.undo.message', { change: what, time: format.dateTime(change.at) }),
        choices: [{ value: true, label }],
        cancelLabel: t('front.undo.keep'),
      }));
    if (isWanted) await undoChange(change, name);
  }

  return (
    <PanelAction
      icon="arrow-undo-outline"
      label={label}
      spokenLabel={what ? t('common.labelAndValue', { label, value: what }) : label}
      disabled={!change}
      onPress={() => void undo()}
    />
  );
}
