import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '@/components/ui/display/color-dot';
import {
  type PickerOption,
  PickerSheet,
  type Picking,
} from '@/components/ui/overlays/picker-sheet';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import { branchOf, pathLabel } from '@/utils/group-tree';

type Props = {
  title: string;
  /** Adds a first row that picks null, such as "All groups". */
  noneLabel?: string;
  /** Leaves out this group and everything inside it. */
  withoutBranch?: string;
} & Picking<string | null>;

/** A sheet that picks groups by id. */
export function GroupPicker({ noneLabel, withoutBranch, ...picker }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: tree } = useData(listGroups);
  if (!tree) return null;

  const leftOut = new Set(withoutBranch ? branchOf(tree, withoutBranch) : []);
  const options: PickerOption<string | null>[] = tree
    .filter((group) => !leftOut.has(group))
    .map(({ id, name, color, path }) => ({
      value: id,
      label: name,
      detail: pathLabel(path.slice(0, -1)),
      leading: <ColorDot color={color} />,
    }));
  const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return (
    <PickerSheet {...picker} options={[...none, ...options]} emptyMessage={t('groups.noneYet')} />
  );
}
