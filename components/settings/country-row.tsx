import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSettings } from '@/store/settings';
import { countryName } from '@/utils/countries';

import { CountrySheet } from './country-sheet';

type Props = { country: string; onChange: (country: string) => void };

export function CountryRow({ country, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const language = useSettings((settings) => settings.language);
  return (
    <Row
      icon="earth-outline"
      label={t('settings.country')}
      value={countryName(country, language) ?? t('settings.noCountry')}
      onPress={() => open(<CountrySheet country={country} onChange={onChange} />)}
    />
  );
}
