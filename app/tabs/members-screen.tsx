import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BulkButton } from '@/components/members/list/bulk-button';
import { MembersList } from '@/components/members/list/members-list';
import { IconButton } from '@/components/ui/controls/icon-button';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useMemberList } from '@/hooks/use-member-list';
import { useTicks } from '@/hooks/use-ticks';
import { shelfOf } from '@/utils/member-list';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const list = useMemberList();
  const ticks = useTicks();
  const [isSelecting, setIsSelecting] = useState(false);

  const selected = list.everyone.filter(({ id }) => ticks.ids.has(id));
  const count = list.everyone.filter((member) => shelfOf(member) === 'active').length;
  const isCustomFront = list.choices.shelf === 'customFronts';
  const add = (): void => navigate('MemberEditor', { isCustomFront });
  const stopSelecting = (): void => {
    setIsSelecting(false);
    ticks.clear();
  };

  const header = isSelecting
    ? {
        title: t('memberList.select.count', { count: selected.length }),
        onBack: stopSelecting,
        actions: <BulkButton selected={selected} onDone={stopSelecting} />,
      }
    : {
        eyebrow: t('members.count', { count }),
        title: t('members.title'),
        actions: (
          <>
            <IconButton
              icon="folder-outline"
              label={t('members.groups')}
              onPress={() => navigate('Groups')}
            />
            <IconButton
              variant="primary"
              icon="add"
              label={t(isCustomFront ? 'members.addCustomFront' : 'members.add')}
              onPress={add}
            />
          </>
        ),
      };

  return (
    <ScreenFrame {...header}>
      <MembersList
        list={list}
        ticks={isSelecting ? ticks : null}
        onSelect={() => setIsSelecting(true)}
        onAdd={add}
      />
    </ScreenFrame>
  );
}
