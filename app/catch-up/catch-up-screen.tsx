import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatchUpHeader } from '@/components/catch-up/catch-up-header';
import { CatchUpList } from '@/components/catch-up/catch-up-list';
import { Loaded } from '@/components/ui/screens/loaded';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { DAY } from '@/constants/time';
import { useActingMember } from '@/hooks/use-acting-member';
import { useData } from '@/hooks/use-data';
import { getAbsence } from '@/services/catch-up/absence.service';
import type { ScreenProps } from '@/types/navigation';

export function CatchUpScreen({ route }: ScreenProps<'CatchUp'>): ReactElement {
  const { t } = useTranslation();
  const [readerId, setReaderId] = useActingMember({
    initialId: route.params?.memberId,
    membersOnly: true,
  });
  const [chosenSince, setSince] = useState(route.params?.since ?? null);
  const [options, setOptions] = useState({ newestFirst: false, writtenOnly: false });
  const [dayAgo] = useState(() => Date.now() - DAY);
  const query = useData(getAbsence, readerId);

  return (
    <ScreenFrame title={t('catchUp.title')}>
      <Loaded query={query}>
        {(absence) => {
          const filter = {
            ...options,
            readerId,
            since: chosenSince ?? absence?.lastHereAt ?? dayAgo,
          };
          const header = (
            <CatchUpHeader
              filter={filter}
              absence={absence}
              onReader={(memberId) => {
                setReaderId(memberId);
                setSince(null);
              }}
              onSince={setSince}
              onToggle={(name) => setOptions({ ...options, [name]: !options[name] })}
            />
          );
          return <CatchUpList filter={filter} header={header} />;
        }}
      </Loaded>
    </ScreenFrame>
  );
}
