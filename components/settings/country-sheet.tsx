import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { useSettings } from '@/store/settings';
import { listCountries, searchCountries } from '@/utils/countries';

type Props = { country: string; onChange: (country: string) => void };

export function CountrySheet({ country, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const language = useSettings((settings) => settings.language);

  function pick(code: string): void {
    close();
    onChange(code);
  }
  return (
    <SearchSheet
      title={t('settings.country')}
      items={listCountries(language, country)}
      keyOf={({ code }) => code}
      find={searchCountries}
      row={({ code, name }) => (
        <ChoiceRow label={name} selected={code === country} onPress={() => pick(code)} />
      )}
    />
  );
}
