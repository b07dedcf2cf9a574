import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { ColorDot } from '@/components/ui/display/color-dot';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useMembers } from '@/hooks/use-members';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';
import { reachOf } from '@/utils/history-days';

const MOST_NAMES = 12;

/** Those whose colour takes most room come first. */
function byRoomTaken(days: HistoryDay[], now: Instant): string[] {
  const room = new Map<string, number>();
  for (const { from, to, entries } of days) {
    for (const entry of entries) {
      const length = Math.min(reachOf(entry, now), to) - Math.max(entry.startAt, from);
      room.set(entry.memberId, (room.get(entry.memberId) ?? 0) + length);
    }
  }
  return [...room].sort(([, a], [, b]) => b - a).map(([memberId]) => memberId);
}

/** Whose colour is whose in the month's strips. */
export function MonthKey({ days, now }: { days: HistoryDay[]; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const { byId } = useMembers();
  const members = byRoomTaken(days, now).flatMap((id) => byId.get(id) ?? []);
  const more = members.length - MOST_NAMES;
  return (
    <Stack wrap gap="xs">
      {members.slice(0, MOST_NAMES).map(({ id, label, color }) => (
        <Stack key={id} row gap="xs" style={styles.item}>
          <ColorDot color={color} size={12} />
          <AppText variant="caption">{label}</AppText>
        </Stack>
      ))}
      {more > 0 && (
        <AppText variant="caption" tone="muted">
          {t('history.calendar.more', { more })}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', paddingRight: SPACE.sm },
});
