import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type Role, ROLE_ICONS } from '@/components/front/role';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { ListedMember } from '@/services/members/member-list.service';
import { holdMember, tapMember } from '@/store/front-actions';
import { edgeOn, inkOn, withOpacity } from '@/utils/color';

import { useFrontRole } from './front-roles';

const HOLD_MS = 400;
const RECENT_WIDTH = 76;

type Props = {
  member: ListedMember;
  /** For a row that scrolls sideways: a small tile, or a picture with the name beside it. */
  shape?: 'recent' | 'pill';
  shortName?: string;
};

/** Tap to switch, hold to co-front. Fronting is drawn over the tile and never changes its size. */
export function MemberTile(props: Props): ReactElement {
  return <Tile {...props} role={useFrontRole(props.member.id)} />;
}

function Tile({
  member,
  shape,
  shortName,
  role,
}: Props & { role: Role | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors, surface, textScale, highContrast } = useTheme();
  const { isCramped } = useLayout();
  const isRecent = shape === 'recent';
  const isWide = isCramped && !shape;
  const { color, name, label, pronouns } = member;
  const details = role ? `${label}, ${t(`front.role.${role}`)}` : label;
  const hold = (): void => void holdMember(member);

  return (
    <Touchable
      testID={shape ? undefined : 'member-tile'}
      label={isRecent ? t('front.recentTile', { details }) : details}
      accessibilityHint={t('front.tileHint')}
      accessibilityActions={[
        { name: 'coFront', label: t(role ? 'front.endOne' : 'front.addCoFront') },
      ]}
      onAccessibilityAction={hold}
      onPress={() => tapMember(member)}
      onLongPress={hold}
      delayLongPress={HOLD_MS}
      style={[
        styles.tile,
        surface,
        isWide && styles.wide,
        isRecent && { width: RECENT_WIDTH * textScale },
        shape === 'pill' && styles.pill,
        !shape && styles.cell,
      ]}
    >
      {role && (
        <View
          style={[
            styles.fronting,
            { borderColor: edgeOn(colors.card, color, colors.outline) },
            !highContrast && { backgroundColor: withOpacity(color, 0.14) },
          ]}
        />
      )}
      <MemberAvatar member={member} size={shape === 'pill' ? 28 : isRecent || isWide ? 36 : 48} />
      <View style={[styles.words, isWide && styles.beside]}>
        <AppText
          variant="label"
          size={isRecent ? 12 : 14}
          centered={!isWide}
          numberOfLines={shape ? 1 : 2}
        >
          {shortName ?? name}
        </AppText>
        {label !== name && !shortName && (
          <AppText variant="caption" size={12} tone="muted" centered={!isWide} numberOfLines={1}>
            {pronouns}
          </AppText>
        )}
      </View>
      {member.favorite && !shape && (
        <View style={styles.favorite}>
          <Icon name="star" size={12} />
        </View>
      )}
      {role && (
        <View style={[styles.mark, { backgroundColor: color }]}>
          <Icon name={ROLE_ICONS[role]} size={13} color={inkOn(color)} />
        </View>
      )}
    </Touchable>
  );
}

const CORNER = RADIUS.card - 2;

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: SPACE.xs + 2,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm + 2,
    borderRadius: CORNER,
    alignItems: 'center',
    gap: SPACE.xs + 2,
  },
  cell: { flex: 1 },
  wide: { paddingLeft: SPACE.lg, paddingRight: SPACE.xxl, flexDirection: 'row', gap: SPACE.md },
  pill: {
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xxl - 4,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xs,
    flexDirection: 'row',
  },
  words: { maxWidth: '100%' },
  beside: { flex: 1 },
  fronting: { position: 'absolute', inset: -1, borderWidth: 2.5, borderRadius: CORNER },
  favorite: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  mark: {
    position: 'absolute',
    top: -1,
    right: -1,
    padding: SPACE.xs + 2,
    borderTopRightRadius: CORNER,
    borderBottomLeftRadius: RADIUS.control,
  },
});
