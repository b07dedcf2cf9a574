import type { ReactElement } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { useFormat } from '@/hooks/use-format';

import type { DateTimeInputProps } from './date-time-input.types';
import { SelectField } from './select-field';
import { Stack } from '../layout/stack';

/** On Android the picker is a dialog of the system's. */
export function DateTimeInput({ mode, label, value, onPick }: DateTimeInputProps): ReactElement {
  const format = useFormat();
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      onValueChange: (_event, picked) => onPick(picked),
    });
  return (
    <Stack grow>
      <SelectField hideLabel label={label} value={format[mode](value)} onPress={open} />
    </Stack>
  );
}
