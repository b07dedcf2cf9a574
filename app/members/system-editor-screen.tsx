import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SystemForm } from '@/components/members/system-form';
import { WithRecord } from '@/components/together/with-record';
import { getSystemProfile } from '@/services/members/system-profile.service';

export function SystemEditorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('systemProfile.edit')} load={getSystemProfile} id="">
      {(profile) => <SystemForm profile={profile} />}
    </WithRecord>
  );
}
