import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listGroups } from '@/services/members/group.service';

import { GroupPicker } from './group-picker';

type Props = { groupId: string | null; onChange: (groupId: string | null) => void };

/** Narrows a screen to one group. It draws nothing while there are no groups. */
export function GroupFilterChip({ groupId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { data: tree } = useData(listGroups);
  const group = tree?.find(({ id }) => id === groupId);

  // A filter on a deleted group would hide everyone, perhaps with no chip left to clear it.
  const isGone = tree !== undefined && groupId !== null && !group;
  useEffect(() => {
    if (isGone) onChange(null);
  }, [isGone, onChange]);

  if (!tree?.length) return null;
  const title = t('groups.one');
  const value = group?.name ?? t('groups.all');
  return (
    <Chip
      label={value}
      spokenLabel={t('common.labelAndValue', { label: title, value })}
      icon="folder-outline"
      trailingIcon="chevron-down"
      selected={group !== undefined}
      onPress={() =>
        open(
          <GroupPicker
            title={title}
            noneLabel={t('groups.all')}
            value={groupId}
            onPick={onChange}
          />,
        )
      }
    />
  );
}
