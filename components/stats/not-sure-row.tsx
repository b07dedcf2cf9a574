import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import type { TimeRange } from '@/types/model';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { writeTime } from '@/utils/stats-figures';

type Props = { durationMs: number; range: TimeRange };

/** The time that has been given to nobody yet. It opens those entries. */
export function NotSureRow({ durationMs, range }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section>
      <Row
        icon="help-circle-outline"
        label={t('front.notSure.name')}
        detail={t('stats.notSure')}
        value={writeTime(format, durationMs)}
        onPress={() => navigation.navigate('MemberHistory', { memberId: NOT_SURE_ID, range })}
      />
    </Section>
  );
}
