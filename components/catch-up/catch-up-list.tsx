import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLabel } from '@/components/together/day-label';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Stack } from '@/components/ui/layout/stack';
import { List } from '@/components/ui/screens/list';
import { MINUTE } from '@/constants/time';
import { usePagedData } from '@/hooks/use-data';
import { useNow } from '@/hooks/use-now';
import { type CatchUpFilter, listCatchUp } from '@/services/catch-up/catch-up.service';

import { CatchUpCard } from './catch-up-card';

type Props = { filter: CatchUpFilter; header: ReactNode };

export function CatchUpList({ filter, header }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const query = usePagedData(listCatchUp, filter);
  return (
    <List
      query={query}
      data={query.data}
      keyExtractor={({ kind, id }) => `${kind}:${id}`}
      getItemType={({ kind }) => kind}
      header={header}
      renderItem={({ item, index }) => (
        <Stack gap="sm">
          <DayLabel at={item.at} previousAt={query.data?.[index - 1]?.at} now={now} />
          <CatchUpCard item={item} readerId={filter.readerId} />
        </Stack>
      )}
      empty={<EmptyState icon="footsteps-outline" message={t('catchUp.empty')} />}
    />
  );
}
