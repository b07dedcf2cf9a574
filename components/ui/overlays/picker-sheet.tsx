import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useCloseOverlay } from '@/hooks/use-overlay';

import { SearchSheet } from './search-sheet';
import { Sheet } from './sheet';
import { ChoiceRow } from '../controls/choice-row';
import { AppText } from '../display/app-text';

// Up to this many fit on a screen, and need no search.
const FEW_OPTIONS = 8;

export type PickerOption<Value> = {
  value: Value;
  label: string;
  detail?: string | null;
  leading?: ReactNode;
};

export type Picking<Value> =
  /** One choice, which closes the sheet. */
  | { multiple?: false; value?: Value; onPick: (value: Value) => void }
  /** Any number of choices, each reported as it is made. */
  | {
      multiple: true;
      values: NonNullable<Value>[];
      onChange: (values: NonNullable<Value>[]) => void;
    };

type Props<Value> = {
  title: string;
  options: PickerOption<Value>[];
  emptyMessage?: string;
} & Picking<Value>;

export function PickerSheet<Value extends string | null>(props: Props<Value>): ReactElement {
  const { title, options, emptyMessage } = props;
  const close = useCloseOverlay();
  const [chosen, setChosen] = useState(props.multiple ? props.values : []);

  function pick(value: Value): void {
    if (!props.multiple) {
      close();
      props.onPick(value);
    } else if (value !== null) {
      const next = chosen.includes(value)
        ? chosen.filter((other) => other !== value)
        : [...chosen, value];
      setChosen(next);
      props.onChange(next);
    }
  }

  const row = ({ value, ...option }: PickerOption<Value>): ReactElement => (
    <ChoiceRow
      {...option}
      multiple={props.multiple}
      selected={props.multiple ? chosen.some((one) => one === value) : value === props.value}
      onPress={() => pick(value)}
    />
  );

  if (options.length <= FEW_OPTIONS) {
    return (
      <Sheet key="few" title={title}>
        <View style={styles.toEdges}>
          {options.map((option) => (
            <View key={option.value}>{row(option)}</View>
          ))}
          {options.length === 0 && (
            <AppText tone="muted" centered style={styles.nothing}>
              {emptyMessage}
            </AppText>
          )}
        </View>
      </Sheet>
    );
  }

  return (
    <SearchSheet
      title={title}
      items={options}
      keyOf={({ value }) => String(value)}
      textsOf={({ label, detail = null }) => [label, detail]}
      row={row}
    />
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  nothing: { padding: SPACE.xl },
});
