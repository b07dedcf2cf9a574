import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useSettings } from '@/store/settings';
import { countryName, listCountries } from '@/utils/countries';

type Props = { country: string; onChange: (country: string) => void };

export function CountryRow({ country, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const language = useSettings((settings) => settings.language);
  const label = t('settings.country');

  function choose(): void {
    const options = listCountries(language).map(({ code, name }) => ({ value: code, label: name }));
    open(<PickerSheet title={label} options={options} value={country} onPick={onChange} />);
  }
  return (
    <Row
      icon="earth-outline"
      label={label}
      value={countryName(country, language) ?? t('settings.noCountry')}
      onPress={choose}
    />
  );
}
