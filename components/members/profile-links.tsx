import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberFrontSummary } from '@/components/stats/member-front-summary';
import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import type { Member } from '@/types/model';

/** The ways to a member's history and writing. */
export function ProfileLinks({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, name } = member;
  return (
    <>
      <MemberFrontSummary memberId={id}>
        <Row
          icon="time-outline"
          label={t('members.history')}
          onPress={() => navigate('MemberHistory', { memberId: id })}
        />
      </MemberFrontSummary>
      {!member.isCustomFront && (
        <Section title={t('members.writing.title')}>
          <Row
            icon="book-outline"
            label={t('journal.title')}
            onPress={() => navigate('Journal', { authorId: id })}
          />
          <Row
            icon="paper-plane-outline"
            label={t('members.writing.notesFrom', { name })}
            onPress={() => navigate('Notes', { fromId: id })}
          />
          <Row
            icon="mail-outline"
            label={t('members.writing.notesTo', { name })}
            onPress={() => navigate('Notes', { toId: id })}
          />
        </Section>
      )}
    </>
  );
}
