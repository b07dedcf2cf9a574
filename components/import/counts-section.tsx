import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/display/icon';
import { Section } from '@/components/ui/layout/section';
import { SPACE } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { type Finding, RECORD_TYPES, type RecordType } from '@/services/import/findings';
import type { Counts } from '@/services/import/preview';

import { CountTile } from './count-tile';
import { FindingsSheet } from './findings-sheet';

const ICONS: Record<RecordType, IconName> = {
  members: 'people-outline',
  customFronts: 'moon-outline',
  photos: 'image-outline',
  groups: 'folder-outline',
  frontEntries: 'time-outline',
  notes: 'mail-outline',
  chatChannels: 'chatbubbles-outline',
  chatMessages: 'chatbubble-outline',
  journalEntries: 'book-outline',
  polls: 'bar-chart-outline',
  reminders: 'alarm-outline',
};
const ASIDES = ['alreadyHere', 'deletedHere', 'leftOut', 'skipped', 'notBroughtOver'] as const;

type Props = {
  /** Whether `new` is still to be added, or has been. */
  tense: 'new' | 'added';
  counts: Record<RecordType, Partial<Counts>>;
  findings: Finding[];
  /** Above the tiles, in their card. */
  children?: ReactNode;
};

/** A tile for each type of record that the file has. One with reasons opens them. */
export function CountsSection({ tense, counts, findings, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const types = RECORD_TYPES.filter((type) => Object.values(counts[type]).some(Boolean));
  if (types.length === 0) return null;

  function tile(type: RecordType): ReactElement {
    const label = t(`importing.types.${type}`);
    const reasons = findings.filter((finding) => finding.type === type);
    const asides = ASIDES.flatMap((aside) => {
      const count = counts[type][aside];
      return count ? [t(`importPreview.counts.${aside}`, { count })] : [];
    });
    const count = counts[type].new;
    const showReasons = (): void => open(<FindingsSheet title={label} findings={reasons} />);
    return (
      <CountTile
        key={type}
        icon={ICONS[type]}
        label={label}
        figure={count ? t(`importPreview.counts.${tense}`, { count }) : undefined}
        asides={asides}
        onPress={reasons.length > 0 ? showReasons : undefined}
      />
    );
  }

  return (
    <Section title={t(`importPreview.countsTitle.${tense}`)}>
      {children}
      <View style={styles.tiles}>{types.map(tile)}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
});
