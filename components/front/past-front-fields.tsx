import type { ReactElement } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';

import { DraftNotice } from '@/components/ui/display/draft-notice';

import { EntryTimes } from './entry-times';
import { EntryWords } from './entry-words';
import { FrontersField } from './fronters-field';
import { useFronters } from './use-fronters';
import type { PastFront } from './use-past-front';

type Props = Pick<PastFront, 'draft'> & { hasGivenEnd?: boolean };

export function PastFrontFields({ draft, hasGivenEnd }: Props): ReactElement {
  const { control } = draft.form;
  const { find } = useFronters();
  const who = useController({ control, name: 'fronters' });
  const hasEnded = useWatch({ control, name: 'endAt' }) !== null;
  return (
    <FormProvider {...draft.form}>
      <DraftNotice draft={draft} />
      <FrontersField
        value={who.field.value.filter(({ memberId }) => find(memberId))}
        onChange={who.field.onChange}
        allowsArchived={hasEnded}
        error={who.fieldState.error?.message}
      />
      <EntryTimes endFollowsStart={!hasGivenEnd} />
      <EntryWords />
    </FormProvider>
  );
}
