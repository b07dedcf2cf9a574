import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/front/entry-sheet';
import { ROLE_ICONS, roleOf } from '@/components/front/role';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import { edgeOn, fillOf, inkOn, withOpacity } from '@/utils/color';
import { reachOf } from '@/utils/history-days';

const ROOM_FOR_ROLE = 150;

type Props = {
  entry: ShownEntry;
  now: Instant;
  width: number;
  /** How many chips share the row. */ inView: number;
};

/** A primary's chip is filled with their colour, and a co-front's is outlined in it. */
export function FrontChip({ entry, now, width, inView }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, highContrast, textScale } = useTheme();
  const { isCramped } = useLayout();
  const format = useFormat();
  const open = useOpenOverlay();
  const { color } = entry.member;
  const name = useMembers().byId.get(entry.memberId)?.label ?? entry.member.name;
  const role = t(`front.role.${roleOf(entry)}`);
  const length = format.duration(reachOf(entry, now) - entry.startAt);
  // Not every colour can carry text at the 7:1 that high contrast promises.
  const isFilled = entry.isPrimary && !highContrast;
  const fill = fillOf(color);
  const ink = isFilled ? inkOn(fill) : colors.text;
  const tint = highContrast ? colors.card : withOpacity(color, 0.14);
  const box = {
    width,
    borderColor: edgeOn(colors.card, isFilled ? fill : color, colors.outline),
    backgroundColor: isFilled ? fill : tint,
  };
  const withAvatar = inView === 1 && !isCramped;
  const isNarrow = inView > 2;
  // Where there is no room for the word, the icon and outline say it.
  const showsRole = !isCramped && width / textScale >= ROOM_FOR_ROLE;
  const line = { color: ink, numberOfLines: 1 };

  return (
    <Touchable
      label={t('front.chip', {
        details: [name, role, length, entry.status].filter(Boolean).join(', '),
      })}
      accessibilityHint={t('front.chipHint')}
      onPress={() => open(<EntrySheet entryId={entry.id} />)}
      style={[styles.chip, box, isNarrow && styles.narrow]}
    >
      {withAvatar && (
        <Stack style={[styles.ring, { borderColor: isFilled ? withOpacity(ink, 0.35) : color }]}>
          <MemberAvatar member={entry.member} size={46} />
        </Stack>
      )}
      <Stack grow gap="none">
        <Stack row gap="xs">
          <Icon name={ROLE_ICONS[roleOf(entry)]} size={14} color={ink} />
          <AppText variant="heading" size={isNarrow ? 15 : undefined} {...line}>
            {name}
          </AppText>
        </Stack>
        <AppText variant="label" size={13} {...line}>
          {showsRole ? `${length} · ${role}` : length}
        </AppText>
        {isCramped && (
          <AppText variant="label" size={13} {...line}>
            {role}
          </AppText>
        )}
        <AppText variant="caption" {...line}>
          {entry.status ?? `+ ${t('front.entry.status')}`}
        </AppText>
      </Stack>
      {withAvatar && <Icon name="create-outline" color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACE.sm + 2,
    borderWidth: 2,
    borderRadius: RADIUS.iconButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  narrow: { paddingHorizontal: SPACE.xs + 2 },
  ring: { borderWidth: 2, borderRadius: RADIUS.pill },
});
