import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Row } from '@/components/ui/controls/row';
import { Icon } from '@/components/ui/display/icon';
import { Card } from '@/components/ui/layout/card';
import { useFormat } from '@/hooks/use-format';
import type { Ticks } from '@/hooks/use-ticks';
import { STILL_FRONTING } from '@/services/members/member-list.service';
import type { Instant, MemberSummary } from '@/types/model';
import type { MemberSort } from '@/utils/member-list';

import { MemberAvatar, nameBesideAvatar } from '../member-avatar';

type Props = {
  member: MemberSummary;
  sort: MemberSort;
  /** What the list is sorted by. */
  time: Instant | null | undefined;
  /** Set while selecting. */
  ticks: Ticks | null;
};

export function MemberRow({ member, sort, time, ticks }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();

  function describeTime(at: Instant): string {
    if (at === STILL_FRONTING) return t('front.now');
    const date = format.date(at);
    return t(sort === 'newest' ? 'members.added' : 'memberList.lastFronted', { date });
  }

  const details = [
    member.pronouns,
    member.favorite && t('members.favorite'),
    typeof time === 'number' && describeTime(time),
  ];
  const row = {
    label: nameBesideAvatar(member),
    detail: details.filter(Boolean).join(' · '),
    leading: <MemberAvatar member={member} size={44} />,
  };
  return (
    <Card flush>
      {ticks ? (
        <ChoiceRow
          {...row}
          multiple
          selected={ticks.ids.has(member.id)}
          onPress={() => ticks.toggle(member.id)}
        />
      ) : (
        <Row
          {...row}
          trailing={member.favorite ? <Icon name="star" size={18} /> : undefined}
          onPress={() => navigate('MemberProfile', { memberId: member.id })}
        />
      )}
    </Card>
  );
}
