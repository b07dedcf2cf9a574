import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { ShownEntry } from '@/types/front';

import { layOutChips } from './chip-layout';
import { FrontChip } from './front-chip';
import { OtherFronters } from './other-fronters';
import { shortenNames } from './short-names';

/** The screen's gutters and the card's padding. */
const AROUND_CHIPS = 2 * (SPACE.lg + SPACE.sm);

/** Two rows of a picture over a name, or of two lines of text, at the text size in use. */
function useChipsHeight(): number {
  const { font } = useTheme();
  const line = (size: number): number => font(size, '600').lineHeight ?? 0;
  return 2 * Math.ceil(Math.max(line(12) + 36, line(15) + line(13) + 6)) + SPACE.xs;
}

function Nobody(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  return (
    <View style={[styles.nobody, { borderColor: colors.outline }]}>
      <AppText variant="label" centered numberOfLines={isCramped ? 4 : 2}>
        {t('front.nobody')}
      </AppText>
      {!isCramped && (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {t('front.nobodyHint')}
        </AppText>
      )}
    </View>
  );
}

function Chips({ entries }: { entries: ShownEntry[] }): ReactElement {
  const { textWidth } = useLayout();
  const { textScale } = useTheme();
  const { byId } = useMembers();
  const now = useNow();
  const width = textWidth - AROUND_CHIPS / textScale;
  const { size, columns, shown } = layOutChips(entries.length, width);
  const members = entries.map(
    ({ member }) => byId.get(member.id) ?? { ...member, label: member.name },
  );
  const shortNames = shortenNames(members);
  const cells = entries.slice(0, shown).map((entry, index) => (
    <View key={entry.id} style={styles.cell}>
      <FrontChip
        entry={entry}
        name={members[index]!.label}
        shortName={shortNames[index]!}
        size={size}
        now={now}
      />
    </View>
  ));
  if (shown < entries.length) {
    cells.push(
      <View key="others" style={styles.cell}>
        <OtherFronters entries={entries} shown={shown} withPictures={columns === 1} />
      </View>,
    );
  }
  // The last row is full, which leaves any spare room to the first, where the primary is.
  const firstRow = cells.slice(0, -columns);

  return (
    <>
      {firstRow.length > 0 && <View style={styles.row}>{firstRow}</View>}
      <View style={styles.row}>{cells.slice(-columns)}</View>
    </>
  );
}

/** Who is fronting, in a box that is as tall for ten as for none, so nothing under it moves. */
export function FrontChips({ entries }: { entries: ShownEntry[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const height = useChipsHeight();
  return (
    <View role="group" aria-label={t('front.now')} style={[styles.box, { height }]}>
      {entries && (entries.length > 0 ? <Chips entries={entries} /> : <Nobody />)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACE.xs },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  cell: { flex: 1, minWidth: 0 },
  nobody: {
    flex: 1,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
