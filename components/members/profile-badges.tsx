import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/display/badge';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { listGroups } from '@/services/members/group.service';
import type { MemberProfile } from '@/services/members/member.service';
import { withEmoji } from '@/utils/text';

export function ProfileBadges({ member }: { member: MemberProfile }): ReactElement | null {
  const { t } = useTranslation();
  const groups = useData(listGroups).data?.filter(({ id }) => member.groupIds.includes(id));
  const { archived, isCustomFront, roles, groupIds } = member;
  if (!archived && !isCustomFront && roles.length + groupIds.length === 0) return null;
  return (
    <Stack wrap gap="xs" style={styles.badges}>
      {archived && <Badge icon="archive-outline" label={t('members.archived')} />}
      {isCustomFront && <Badge icon="moon-outline" label={t('members.customFront')} />}
      {roles.map((role) => (
        <Badge key={role} label={role} />
      ))}
      {groups?.map((group) => (
        <Badge key={group.id} icon="folder-outline" label={withEmoji(group)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'center', marginTop: SPACE.xs },
});
