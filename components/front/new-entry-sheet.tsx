import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Sheet } from '@/components/ui/overlays/sheet';
import type { Instant } from '@/types/model';

import { PastFrontFields } from './past-front-fields';
import { usePastFront } from './use-past-front';

type Props = { memberId?: string; startAt?: Instant; endAt?: Instant };

/** For a front that nobody recorded at the time, such as a gap in a day. */
export function NewEntrySheet({ memberId, ...span }: Props): ReactElement {
  const { t } = useTranslation();
  const fronters = memberId ? [{ memberId, isPrimary: true }] : undefined;
  const { draft, save } = usePastFront({ fronters, ...span });
  return (
    <Sheet title={t('front.entry.add')} footer={<Button label={t('common.save')} onPress={save} />}>
      <PastFrontFields draft={draft} hasGivenEnd={span.endAt !== undefined} />
    </Sheet>
  );
}
