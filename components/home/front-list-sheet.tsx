import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/front/entry-sheet';
import { roleOf } from '@/components/front/role';
import { useFronters } from '@/components/front/use-fronters';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { getCurrentFront } from '@/services/front/front.service';
import { shownStatus } from '@/utils/shown-status';

/** Everyone who is fronting, for when Home's card has no room for them all. */
export function FrontListSheet(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { namesOf } = useFronters();
  const { data: entries = [] } = useData(getCurrentFront);
  return (
    <Sheet title={t('front.now')}>
      <Section>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            label={namesOf([entry.memberId])}
            detail={[t(`front.role.${roleOf(entry)}`), entry.status && shownStatus(entry.status)]
              .filter(Boolean)
              .join(' · ')}
            leading={<MemberAvatar member={entry.member} size={36} />}
            onPress={() => open(<EntrySheet entryId={entry.id} />)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
