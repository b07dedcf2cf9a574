import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/markdown';
import { Row } from '@/components/ui/controls/row';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import type { ScreenProps } from '@/types/navigation';
import type { PlacedGroup } from '@/utils/group-tree';

import { GroupMark } from './group-mark';
import { useGroupSize } from './use-group-size';

/** What stands above a group's members: its description and its subgroups. */
export function GroupOverview({ group }: { group: PlacedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Group'>['navigation']>();
  const sizeOf = useGroupSize();
  const subgroups = useData(listGroups).data?.filter(({ parentId }) => parentId === group.id);
  return (
    <>
      {group.description ? (
        <Card>
          <Markdown text={group.description} />
        </Card>
      ) : null}
      <Section title={t('groups.subgroups')}>
        {subgroups?.map(({ id, name, memberIds, ...look }) => (
          <Row
            key={id}
            label={name}
            detail={sizeOf(memberIds)}
            leading={<GroupMark group={look} />}
            onPress={() => navigation.push('Group', { groupId: id })}
          />
        ))}
        <Row
          icon="add"
          label={t('groups.addSubgroup')}
          onPress={() => navigation.navigate('GroupEditor', { parentId: group.id })}
        />
      </Section>
    </>
  );
}
