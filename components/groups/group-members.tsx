import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { MemberPicker } from '@/components/members/member-picker';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Row } from '@/components/ui/controls/row';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { List } from '@/components/ui/screens/list';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { removeFromGroup, setGroupMembers } from '@/services/members/group.service';
import { run } from '@/store/run-service';
import type { PlacedGroup } from '@/utils/group-tree';

type Props = { group: PlacedGroup; header: ReactNode };

/** A group's own members, with the ways to add and remove them. */
export function GroupMembers({ group, header }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const query = useMembers();
  const inGroup = new Set(group.memberIds);
  const label = t('groups.chooseMembers');
  const store = (ids: string[]): void => void run(setGroupMembers, group.id, ids);
  const choose = (): void =>
    open(<MemberPicker multiple title={label} values={group.memberIds} onChange={store} />);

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
        <Card flush>
          <Row
            label={member.name}
            detail={[member.pronouns, member.archived && t('members.archived')]
              .filter(Boolean)
              .join(' · ')}
            leading={<MemberAvatar member={member} />}
            trailing={
              <IconButton
                variant="plain"
                icon="remove-circle-outline"
                label={t('common.removeNamed', { name: member.label })}
                onPress={() => run(removeFromGroup, group.id, member.id)}
              />
            }
          />
        </Card>
      )}
    />
  );
}
