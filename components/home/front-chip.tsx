import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/front/entry-sheet';
import { roleOf } from '@/components/front/role';
import { Touchable } from '@/components/ui/controls/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import { edgeOn, fillOf, inkOn, withOpacity } from '@/utils/color';
import { shownLength } from '@/utils/history-days';
import { plainText } from '@/utils/markdown/plain-text';
import { shownStatus } from '@/utils/shown-status';

import { ChipContent } from './chip-content';
import type { ChipSize } from './chip-layout';

const NOTES_PREVIEW = 120;

type Props = { entry: ShownEntry; name: string; shortName: string; size: ChipSize; now: Instant };

/** A primary's chip is filled with their colour, and a co-front's is outlined in it. */
export function FrontChip({ entry, name, shortName, size, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, highContrast } = useTheme();
  const format = useFormat();
  const open = useOpenOverlay();
  const { color } = entry.member;
  const role = t(`front.role.${roleOf(entry)}`);
  const length = format.duration(shownLength(entry, now));
  const status = entry.status && shownStatus(entry.status);
  const notes = entry.notes && plainText(entry.notes, NOTES_PREVIEW);
  // Not every colour can carry text at the 7:1 that high contrast promises: a thick edge stands in.
  const isFilled = entry.isPrimary && !highContrast;
  const fill = fillOf(color);
  const ink = isFilled ? inkOn(fill) : colors.text;
  const tint = highContrast ? colors.card : withOpacity(color, 0.14);
  const box = {
    borderColor: edgeOn(colors.card, isFilled ? fill : color, colors.outline),
    backgroundColor: isFilled ? fill : tint,
    borderWidth: entry.isPrimary && highContrast ? 4 : 2,
  };

  return (
    <Touchable
      label={t('front.chip', {
        details: [name, role, length, status, notes].filter(Boolean).join(', '),
      })}
      accessibilityHint={t('front.chipHint')}
      onPress={() => open(<EntrySheet entryId={entry.id} />)}
      style={[styles.chip, box, SHAPES[size]]}
    >
      <ChipContent
        {...{ entry, name, shortName, size, role, length, status, notes, ink, isFilled }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    borderRadius: RADIUS.iconButton,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
});

const SHAPES = {
  whole: { paddingHorizontal: SPACE.md, gap: SPACE.md },
  half: { paddingHorizontal: SPACE.sm },
  detailed: { paddingHorizontal: SPACE.xs + 2, gap: SPACE.xs + 2 },
  named: { paddingHorizontal: SPACE.xs, gap: SPACE.xs },
  picture: { flexDirection: 'column', justifyContent: 'center', borderRadius: RADIUS.tile },
} as const;
