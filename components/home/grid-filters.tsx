import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppliedFilter } from '@/components/front/applied-filter';
import { GroupPicker } from '@/components/groups/group-picker';
import { IconButton } from '@/components/ui/controls/icon-button';
import { SearchField } from '@/components/ui/fields/search-field';
import { Stack } from '@/components/ui/layout/stack';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { PlacedGroup } from '@/utils/group-tree';

export type GridFilter = { search: string; groupId: string | null };

type Props = { groups: PlacedGroup[]; filter: GridFilter; onChange: (filter: GridFilter) => void };

export function GridFilters({ groups, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const chosen = groups.find(({ id }) => id === filter.groupId);
  const pickGroup = (): void =>
    open(
      <GroupPicker
        title={t('groups.one')}
        noneLabel={t('groups.all')}
        value={filter.groupId}
        onPick={(groupId) => onChange({ ...filter, groupId })}
      />,
    );

  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Stack grow>
          <SearchField
            label={t('members.search')}
            value={filter.search}
            onChange={(search) => onChange({ ...filter, search })}
          />
        </Stack>
        {groups.length > 0 && (
          <IconButton icon="folder-outline" label={t('front.filterByGroup')} onPress={pickGroup} />
        )}
      </Stack>
      {chosen && (
        <AppliedFilter name={chosen.name} onRemove={() => onChange({ ...filter, groupId: null })} />
      )}
    </Stack>
  );
}
