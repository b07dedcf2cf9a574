import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar, nameBesideAvatar } from '@/components/members/member-avatar';
import { MemberPicker } from '@/components/members/member-picker';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { RowCard } from '@/components/ui/controls/row-card';
import { EmptyState } from '@/components/ui/display/empty-state';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { List } from '@/components/ui/screens/list';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { setGroupMembers } from '@/services/members/group.service';
import { changeWithUndo } from '@/store/member-actions';
import { run } from '@/store/run-service';
import type { PlacedGroup } from '@/utils/group-tree';
import { NOT_SURE_ID } from '@/utils/not-sure';

type Props = { group: PlacedGroup; header: ReactNode };

/** A group's own members, with the ways to add and remove them. */
export function GroupMembers({ group, header }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = useOpenOverlay();
  const query = useMembers();
  const inGroup = new Set(group.memberIds);
  const label = t('groups.chooseMembers');
  const store = (ids: string[]): void => void run(setGroupMembers, group.id, ids);
  const choose = (): void =>
    open(
      <MemberPicker
        multiple
        include={({ id }) => id !== NOT_SURE_ID}
        title={label}
        values={group.memberIds}
        onChange={store}
      />,
    );

  return (
    <List
      query={query}
      data={query.data?.filter(({ id }) => inGroup.has(id))}
      keyExtractor={({ id }) => id}
      header={
        <>
          {header}
          <SectionTitle title={t('members.title')} />
          {inGroup.size > 0 && (
            <Button variant="secondary" icon="person-add-outline" label={label} onPress={choose} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon="people-outline"
          message={t('groups.noMembers')}
          action={{ label, onPress: choose }}
        />
      }
      renderItem={({ item: member }) => (
        <RowCard
          label={nameBesideAvatar(member)}
          detail={[member.pronouns, member.archived && t('members.archived')]
            .filter(Boolean)
            .join(' · ')}
          leading={<MemberAvatar member={member} />}
          onPress={() => navigate('MemberProfile', { memberId: member.id })}
        >
          <IconButton
            variant="plain"
            icon="remove-circle-outline"
            label={t('common.removeNamed', { name: member.label })}
            onPress={() =>
              changeWithUndo([member.id], { set: 'group', groupId: group.id, to: false })
            }
          />
        </RowCard>
      )}
    />
  );
}
