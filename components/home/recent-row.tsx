import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SectionTitle } from '@/components/ui/section-title';
import { Stack } from '@/components/ui/stack';
import { SPACE } from '@/constants/theme';
import type { ListedMember } from '@/services/member-list.service';

import { MemberTile } from './member-tile';

export function RecentRow({ members }: { members: ListedMember[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionTitle title={t('front.recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toEdges}
        contentContainerStyle={styles.row}
      >
        {members.map((member) => (
          <MemberTile key={member.id} member={member} isRecent />
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
  row: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
});
