import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACE } from '@/constants/theme';

import { Field, type FieldProps } from './field';
import { useFieldBox } from './use-field-box';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';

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
