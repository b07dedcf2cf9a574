import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PALETTE } from '@/constants/palette';
import { RADIUS } from '@/constants/theme';
import { inkOn } from '@/utils/color';

import { Field } from './field';
import { TextField } from './text-field';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Stack } from '../layout/stack';

const NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

type Props = {
  value: string;
  onChange: (color: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
};

/** The palette, and a field for any other colour. Pair it with the `colorCode` rule. */
export function ColorField({ value, onChange, error, ref }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Field label={t('common.color.label')}>
        <Stack wrap gap="sm" role="radiogroup" aria-label={t('common.color.label')}>
          {NAMES.map((name) => {
            const color = PALETTE[name];
            const selected = color === value.toLowerCase();
            return (
              <Touchable
                key={name}
                role="radio"
                label={t(`common.color.${name}`)}
                aria-checked={selected}
                onPress={() => onChange(color)}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {selected && <Icon name="checkmark" size={24} color={inkOn(color)} />}
              </Touchable>
            );
          })}
        </Stack>
      </Field>
      <TextField
        ref={ref}
        label={t('common.color.code')}
        value={value}
        onChangeText={onChange}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
