import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PickerOption,
  PickerSheet,
  type Picking,
} from '@/components/ui/overlays/picker-sheet';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import { pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { GroupMark } from './group-mark';

type Props = {
  title: string;
  /** Adds a first row that picks null, such as "All groups". */
  noneLabel?: string;
  /** A further row after that one, which is no group. */
  extra?: PickerOption<string>;
  include?: (group: PlacedGroup) => boolean;
} & Picking<string | null>;

/** A sheet that picks groups by id. */
export function GroupPicker({ noneLabel, extra, include, ...picker }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: tree } = useData(listGroups);
  if (!tree) return null;

  const options: PickerOption<string | null>[] = tree
    .filter((group) => include?.(group) ?? true)
    .map(({ id, name, path, ...look }) => ({
      value: id,
      label: name,
      detail: pathLabel(path.slice(0, -1)),
      leading: <GroupMark group={look} />,
    }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return (
    <PickerSheet
      {...picker}
      options={[...none, ...(extra ? [extra] : []), ...options]}
      emptyMessage={t('groups.noneYet')}
    />
  );
}
