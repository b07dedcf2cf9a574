import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/members/member-picker';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useMembers } from '@/hooks/use-members';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { getCurrentFront } from '@/services/front/front.service';
import { endEveryFront, holdMember } from '@/store/front-actions';

import { FrontChips } from './front-chips';
import { PanelAction } from './panel-action';
import { UndoAction } from './undo-action';

/** The chips and what can be done to them. Actions dim and never go, so its height is fixed. */
export function FrontPanel(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { byId } = useMembers();
  const front = useData(getCurrentFront);
  const fronting = new Set(front.data?.map((entry) => entry.memberId));

  function pickCoFront(): void {
    open(
      <MemberPicker
        title={t('front.addCoFront')}
        include={({ id, archived }) => !archived && !fronting.has(id)}
        onPick={(id) => {
          const member = byId.get(id ?? '');
          if (member) void holdMember(member);
        }}
      />,
    );
  }

  return (
    <Card flush style={styles.panel}>
      {front.error ? (
        <Loaded query={front}>{() => null}</Loaded>
      ) : (
        <FrontChips entries={front.data} />
      )}
      <Stack wrap gap="none">
        <PanelAction
          icon="person-add-outline"
          label={t('front.role.coFront')}
          spokenLabel={t('front.addCoFront')}
          disabled={!front.data}
          onPress={pickCoFront}
        />
        <PanelAction
          icon="stop-circle-outline"
          label={t('front.endAll')}
          disabled={fronting.size === 0}
          onPress={endEveryFront}
        />
        <UndoAction />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: 2, gap: 2 },
});
