import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from './app-text';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { useFieldBox } from './use-field-box';

type Props = FieldProps & { value: string; leading?: ReactNode; onPress: () => void };

/** A field that shows a choice, and opens a picker to change it. */
export function SelectField({ value, leading, onPress, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const box = useFieldBox(Boolean(field.error));
  return (
    <Field {...field}>
      <Touchable
        label={t('common.labelAndValue', { label: field.label, value })}
        onPress={onPress}
        style={[box, styles.box]}
      >
        {leading}
        <AppText style={styles.value}>{value}</AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  value: { flex: 1 },
});
