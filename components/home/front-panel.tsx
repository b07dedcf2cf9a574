import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SetFrontSheet } from '@/components/front/set-front-sheet';
import { useFronters } from '@/components/front/use-fronters';
import { Card } from '@/components/ui/layout/card';
import { Divider } from '@/components/ui/layout/divider';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { getCurrentFront } from '@/services/front/front.service';
import { endEveryFront, holdMember, tapMember } from '@/store/front-actions';

import { FrontChips } from './front-chips';
import { PanelAction } from './panel-action';
import { SwitchTimeLine } from './switch-time-line';
import { UndoAction } from './undo-action';

/** The chips and what can be done to them. Actions dim and never go, so its height is fixed. */
export function FrontPanel(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const { notSure } = useFronters();
  const front = useData(getCurrentFront);

  return (
    <Card flush style={styles.panel}>
      {front.error ? (
        <Loaded query={front}>{() => null}</Loaded>
      ) : (
        <FrontChips entries={front.data} />
      )}
      <SwitchTimeLine />
      <Divider />
      <Stack wrap gap="none" style={styles.actions}>
        <PanelAction
          icon="help-circle-outline"
          label={t('front.notSure.short')}
          spokenLabel={notSure.label}
          onPress={() => tapMember(notSure)}
          onLongPress={() => holdMember(notSure)}
        />
        <PanelAction
          icon="people-outline"
          label={t('several.action')}
          spokenLabel={t('common.labelAndValue', {
            label: t('several.action'),
            value: t('several.title'),
          })}
          disabled={!front.data}
          onPress={() => open(<SetFrontSheet />)}
        />
        <PanelAction
          icon="stop-circle-outline"
          label={t('front.endAll')}
          disabled={!front.data?.length}
          onPress={endEveryFront}
        />
        <UndoAction />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  actions: { paddingVertical: 2 },
});
