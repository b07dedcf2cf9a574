import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { withOpacity } from '@/utils/color';

import { type Face, MemberAvatar } from './member-avatar';

const AVATAR_SIZE = 96;

type Props = { face: Face; subtitle?: string | null; children?: ReactNode };

/** The top of a member's or the system's profile. */
export function ProfileCard({ face, subtitle, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card flush>
      <View style={[styles.band, { backgroundColor: withOpacity(face.color, 0.35) }]} />
      <Stack gap="sm" style={styles.body}>
        <View style={[styles.ring, { borderColor: colors.card }]}>
          <MemberAvatar member={face} size={AVATAR_SIZE} />
        </View>
        {face.name ? (
          <AppText variant="title" role="heading" aria-level={2} centered selectable>
            {face.name}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText tone="muted" centered>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { height: 64, borderTopLeftRadius: RADIUS.card - 1, borderTopRightRadius: RADIUS.card - 1 },
  body: { padding: SPACE.lg, paddingTop: 0 },
  ring: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE / 2,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
});
