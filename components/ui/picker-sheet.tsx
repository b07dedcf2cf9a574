import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { searchMatcher } from '@/utils/text';

import { AppText } from './app-text';
import { ChoiceRow } from './choice-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

// Up to this many fit on a screen, and need no search.
const FEW_OPTIONS = 8;
const ANCHORED_TO_TOP = { disabled: true };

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
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const { bottomClearance } = useLayout();
  const [search, setSearch] = useState('');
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
  const nothing = (
    <AppText tone="muted" centered style={styles.nothing}>
      {search ? t('common.noMatches') : emptyMessage}
    </AppText>
  );

  if (options.length <= FEW_OPTIONS) {
    return (
      <Sheet key="few" title={title}>
        <View style={styles.toEdges}>
          {options.map((option) => (
            <View key={option.value}>{row(option)}</View>
          ))}
          {options.length === 0 && nothing}
        </View>
      </Sheet>
    );
  }

  const matches = searchMatcher(search);
  return (
    <Sheet tall title={title}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <FlashList
        data={options.filter(({ label, detail = null }) => matches(label, detail))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={nothing}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={ANCHORED_TO_TOP}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  search: { paddingHorizontal: SPACE.lg },
  nothing: { padding: SPACE.xl },
});
