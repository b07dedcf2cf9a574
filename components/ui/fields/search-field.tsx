import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from './text-field';
import { IconButton } from '../controls/icon-button';

type Props = {
  label: string;
  value: string;
  onChange: (search: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
