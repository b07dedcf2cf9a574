import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { ColorDot } from '@/components/ui/display/color-dot';
import { Card } from '@/components/ui/layout/card';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { PlacedGroup } from '@/utils/group-tree';

import { useGroupSize } from './use-group-size';

// Deeper groups stop moving right, so that their names keep room; the row says what they are in.
const DEEPEST_INDENT = 4;

type Props = { group: PlacedGroup; onPress: () => void };

export function GroupRow({ group, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const parent = group.path.at(-2);
  const size = useGroupSize()(group.memberIds);
  const indent = Math.min(group.depth, DEEPEST_INDENT) * (isCramped ? SPACE.sm : SPACE.xl);
  return (
    <Card flush style={{ marginLeft: indent }}>
      <Row
        label={group.name}
        detail={parent ? `${size} · ${t('groups.inside', { name: parent })}` : size}
        leading={<ColorDot color={group.color} />}
        onPress={onPress}
      />
    </Card>
  );
}
