import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useData } from '@/hooks/use-data';
import { useMemberNames } from '@/hooks/use-member-names';
import { countUnreadOfFronters } from '@/services/together/note.service';

/** Tells whoever is fronting that notes are waiting for them. Otherwise it draws nothing. */
export function UnreadNotesCard(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { nameOf } = useMemberNames();
  const { data: waiting } = useData(countUnreadOfFronters);
  if (!waiting?.length) return null;
  return (
    <Section>
      {waiting.map(({ memberId, count }) => (
        <Row
          key={memberId}
          icon="mail-unread-outline"
          label={t('notes.waiting', { count, name: nameOf(memberId) })}
          onPress={() => navigate('Notes', { unreadFor: memberId })}
        />
      ))}
    </Section>
  );
}
