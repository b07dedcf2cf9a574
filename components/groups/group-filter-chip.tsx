import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/chip';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { listGroups } from '@/services/members/group.service';
import { NO_GROUP } from '@/utils/member-list';

import { GroupPicker } from './group-picker';

type Props = {
  groupId: string | null;
  onChange: (groupId: string | null) => void;
  /** Also offers `NO_GROUP`. */
  offersNoGroup?: boolean;
};

/** Narrows a screen to one group. It draws nothing while there are no groups. */
export function GroupFilterChip({ groupId, onChange, offersNoGroup }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { data: tree } = useData(listGroups);
  const noGroup =
    offersNoGroup && tree?.length
      ? { value: NO_GROUP, label: t('memberList.inNoGroup') }
      : undefined;
  const name = groupId === NO_GROUP ? noGroup?.label : tree?.find(({ id }) => id === groupId)?.name;

  // A filter on a deleted group would hide everyone, perhaps with no chip left to clear it.
  const isGone = tree !== undefined && groupId !== null && name === undefined;
  useEffect(() => {
    if (isGone) onChange(null);
  }, [isGone, onChange]);

  if (!tree?.length) return null;
  const title = t('groups.one');
  const value = name ?? t('groups.all');
  return (
    <Chip
      label={value}
      spokenLabel={t('common.labelAndValue', { label: title, value })}
      icon="folder-outline"
      trailingIcon="chevron-down"
      selected={name !== undefined}
      onPress={() =>
        open(
          <GroupPicker
            title={title}
            noneLabel={t('groups.all')}
            extra={noGroup}
            value={groupId}
            onPick={onChange}
          />,
        )
      }
    />
  );
}
