import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Badge } from '@/components/ui/display/badge';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useTheme } from '@/hooks/use-theme';
import { listGroups } from '@/services/members/group.service';
import type { MemberProfile } from '@/services/members/member.service';
import { withOpacity } from '@/utils/color';

import { MemberAvatar } from './member-avatar';

const AVATAR_SIZE = 96;

export function ProfileCard({ member }: { member: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const groups = useData(listGroups).data?.filter(({ id }) => member.groupIds.includes(id));
  return (
    <Card flush>
      <View style={[styles.band, { backgroundColor: withOpacity(member.color, 0.35) }]} />
      <Stack gap="sm" style={styles.body}>
        <View style={[styles.ring, { borderColor: colors.card }]}>
          <MemberAvatar member={member} size={AVATAR_SIZE} />
        </View>
        <AppText variant="title" role="heading" aria-level={2} centered selectable>
          {member.name}
        </AppText>
        {member.pronouns ? (
          <AppText tone="muted" centered>
            {member.pronouns}
          </AppText>
        ) : null}
        <Stack wrap gap="xs" style={styles.badges}>
          {member.archived && <Badge icon="archive-outline" label={t('members.archived')} />}
          {member.favorite && <Badge icon="star" label={t('members.favorite')} />}
          {member.isCustomFront && <Badge icon="moon-outline" label={t('members.customFront')} />}
          {member.roles.map((role) => (
            <Badge key={role} label={role} />
          ))}
          {groups?.map(({ id, name }) => (
            <Badge key={id} icon="folder-outline" label={name} />
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { height: 76, borderTopLeftRadius: RADIUS.card - 1, borderTopRightRadius: RADIUS.card - 1 },
  body: { padding: SPACE.lg, paddingTop: 0, alignItems: 'center' },
  ring: { marginTop: -AVATAR_SIZE / 2, borderWidth: 4, borderRadius: RADIUS.pill },
  badges: { maxWidth: '100%', justifyContent: 'center' },
});
