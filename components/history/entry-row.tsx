import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/front/entry-sheet';
import { ROLE_ICONS, roleOf } from '@/components/front/role';
import { Markdown } from '@/components/markdown/markdown';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { ShownEntry } from '@/types/front';
import type { Instant, TimeRange } from '@/types/model';
import { shownLength } from '@/utils/history-days';
import { plainText } from '@/utils/markdown/plain-text';
import { shownStatus } from '@/utils/shown-status';

/** More of the notes than two lines can show; the sheet has them whole. */
const NOTES_PREVIEW = 200;

type Props = {
  entry: ShownEntry;
  /** A time outside this day is written with its date. */
  day: TimeRange;
  now: Instant;
  /** Shows the notes formatted and in full, in place of their first lines. */
  wholeNotes?: boolean;
};

export function EntryRow({ entry, day, now, wholeNotes }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const { isCramped } = useLayout();
  const name = useMembers().byId.get(entry.memberId)?.label ?? entry.member.name;

  function when(at: Instant): string {
    if (at >= day.from && at < day.to) return format.time(at);
    if (!isSameYear(at, day.from)) return format.dateTime(at);
    return `${format.parts(at, { month: 'short', day: 'numeric' })}, ${format.time(at)}`;
  }
  const span = t('history.span', {
    from: when(entry.startAt),
    to: entry.endAt === null ? t('history.now') : when(entry.endAt),
  });
  const length = format.duration(shownLength(entry, now));
  const role = t(`front.role.${roleOf(entry)}`);
  const notes = entry.notes && !wholeNotes && plainText(entry.notes, NOTES_PREVIEW);
  const status = entry.status && shownStatus(entry.status);
  const avatarSize = isCramped ? 24 : 38;

  return (
    <>
      <Touchable
        label={[name, role, span, length, status, notes].filter(Boolean).join(', ')}
        accessibilityHint={t('front.chipHint')}
        onPress={() => open(<EntrySheet entryId={entry.id} />)}
        style={styles.row}
      >
        <MemberAvatar member={entry.member} size={avatarSize} />
        <Stack grow gap="none">
          <View style={styles.line}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            {!entry.isPrimary && <Badge icon={ROLE_ICONS.coFront} label={role} />}
          </View>
          <View style={[styles.line, styles.apart]}>
            <AppText variant="caption" tone="muted">
              {span}
            </AppText>
            <AppText variant="label" size={13} tone="muted">
              {length}
            </AppText>
          </View>
          {status ? <AppText size={14}>{status}</AppText> : null}
          {notes ? (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {notes}
            </AppText>
          ) : null}
        </Stack>
      </Touchable>
      {wholeNotes && entry.notes ? (
        <View style={[styles.notes, { marginLeft: avatarSize + SPACE.md }]}>
          <Markdown text={entry.notes} variant="caption" />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    gap: SPACE.md,
  },
  notes: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  apart: { justifyContent: 'space-between' },
});
