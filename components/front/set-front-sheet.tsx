import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Segmented } from '@/components/ui/controls/segmented';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useData } from '@/hooks/use-data';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { getCurrentFront, setFront } from '@/services/front/front.service';
import { announceStored } from '@/store/front-actions';
import { run } from '@/store/run-service';
import type { Fronter } from '@/types/front';

import { FrontersField } from './fronters-field';
import { PastFrontFields } from './past-front-fields';
import { useFronters } from './use-fronters';
import { usePastFront } from './use-past-front';

const WHEN = ['now', 'past'] as const;
type When = (typeof WHEN)[number];

/** Sets the whole front as one change, or logs a past front of several. */
export function SetFrontSheet(): ReactElement | null {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const { namesOf } = useFronters();
  const past = usePastFront({});
  const [when, setWhen] = useState<When>('now');
  const [picked, setPicked] = useState<Fronter[]>();
  const { data: current } = useData(getCurrentFront);
  if (!current) return null;
  const fronters = picked ?? current.map(({ memberId, isPrimary }) => ({ memberId, isPrimary }));

  function changeWhen(next: When): void {
    if (next === 'past' && picked) past.draft.form.setValue('fronters', picked);
    setWhen(next);
  }

  async function saveNow(): Promise<void> {
    const outcome = await run(setFront, fronters);
    announceStored(outcome, namesOf(fronters.map(({ memberId }) => memberId)));
    if (outcome.ok) close();
  }

  return (
    <Sheet
      title={t('several.title')}
      footer={<Button label={t('common.save')} onPress={when === 'now' ? saveNow : past.save} />}
    >
      <Segmented
        label={t('several.when')}
        options={WHEN.map((value) => ({ value, label: t(`several.${value}`) }))}
        value={when}
        onChange={changeWhen}
      />
      {when === 'now' ? (
        <FrontersField value={fronters} onChange={setPicked} />
      ) : (
        <PastFrontFields draft={past.draft} />
      )}
    </Sheet>
  );
}
