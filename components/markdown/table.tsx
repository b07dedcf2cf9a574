import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { Inline } from '@/utils/markdown/inline';

import { LookContext } from './look';
import { Runs } from './runs';

const MOST_COLUMNS = 3;

const bold = (children: Inline[]): Inline => ({ type: 'strong', marker: '', children });
const COLON: Inline = { type: 'text', text: ': ' };

/** Columns that would not fit a phone become a few lines a row, each with its column's name. */
export function Table({ head, rows }: { head: Inline[][]; rows: Inline[][][] }): ReactElement {
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const look = useContext(LookContext);
  const fits = head.length <= (isCramped ? 1 : MOST_COLUMNS);
  const named = (cell: Inline[], column: number): Inline[] =>
    head[column]?.length ? [bold(head[column]), COLON, ...cell] : cell;
  const lines =
    fits || rows.length === 0
      ? [head.map((cell) => [bold(cell)]), ...rows]
      : rows.map((row) => row.map(named));

  return (
    <View>
      {lines.map((cells, row) => (
        <View
          key={row}
          style={[styles.row, fits && styles.across, { borderColor: look.color ?? colors.border }]}
        >
          {cells.map((cell, column) => (
            <AppText key={column} {...look} style={fits && styles.cell}>
              <Runs runs={cell} />
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, paddingVertical: SPACE.xs },
  across: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1 },
});
