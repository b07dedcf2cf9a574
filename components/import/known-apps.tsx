import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { APP_NAMES } from '@/constants/import-apps';

const FORMATS = Object.keys(APP_NAMES) as (keyof typeof APP_NAMES)[];

/** Each app that can be read, with the file to look for. */
export function KnownApps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('importFlow.start.apps')} hint={t('importFlow.start.appsHint')}>
      {FORMATS.map((format) => (
        <Row key={format} label={APP_NAMES[format]} detail={t(`importFlow.files.${format}`)} />
      ))}
    </Section>
  );
}
