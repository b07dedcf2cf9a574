import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Icon } from '@/components/ui/display/icon';
import { Card } from '@/components/ui/layout/card';
import type { MemberSummary } from '@/types/model';

import { MemberAvatar } from './member-avatar';

type Props = { member: MemberSummary; onPress: () => void };

export function MemberRow({ member, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <Row
        label={member.name}
        detail={[member.pronouns, member.favorite && t('members.favorite')]
          .filter(Boolean)
          .join(' · ')}
        leading={<MemberAvatar member={member} size={44} />}
        trailing={member.favorite ? <Icon name="star" size={18} /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}
