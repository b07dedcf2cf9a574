import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { RowCard } from '@/components/ui/controls/row-card';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { GroupMark } from './group-mark';
import { useGroupSize } from './use-group-size';

// Deeper groups stop moving right, so that their names keep room, and say their level instead.
const DEEPEST_INDENT = 4;

type Props = {
  group: PlacedGroup;
  /** A search's result stands outside the tree, so it says its whole path. */
  isResult: boolean;
  /** For a group with subgroups. */
  fold?: { count: number; isOpen: boolean; toggle: () => void };
};

export function GroupRow({ group, isResult, fold }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCramped } = useLayout();
  const size = useGroupSize()(group.memberIds);
  const { id, name, depth, path } = group;
  const above = isResult ? pathLabel(path.slice(0, -1)) : path.at(-2);
  const steps = isResult ? 0 : Math.min(depth, DEEPEST_INDENT);
  const details = [
    size,
    fold && !fold.isOpen && t('groups.subgroupCount', { count: fold.count }),
    depth >= DEEPEST_INDENT && t('groups.level', { number: depth + 1 }),
    above && t('groups.inside', { name: above }),
  ];
  return (
    <RowCard
      style={{ marginLeft: steps * (isCramped ? SPACE.xs : SPACE.lg) }}
      label={name}
      detail={details.filter(Boolean).join(' · ')}
      leading={!isCramped && <GroupMark group={group} />}
      trailing={false}
      onPress={() => navigate('Group', { groupId: id })}
    >
      {fold && (
        <IconButton
          variant="plain"
          icon={fold.isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(fold.isOpen ? 'groups.fold' : 'groups.unfold', { name })}
          onPress={fold.toggle}
        />
      )}
    </RowCard>
  );
}
