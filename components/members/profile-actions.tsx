import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Touchable } from '@/components/ui/controls/touchable';
import { Icon } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useTheme } from '@/hooks/use-theme';
import { getCurrentFront, switchFront, toggleCoFront } from '@/services/front/front.service';
import { saveMember, setArchived } from '@/services/members/member.service';
import { offerUndo } from '@/store/front-actions';
import { run } from '@/store/run-service';
import type { Member } from '@/types/model';

/** What is done most on a profile. The buttons change their words, and never their places. */
export function ProfileActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colors, borderWidth } = useTheme();
  const { id, name, favorite } = member;
  const entry = useData(getCurrentFront).data?.find(({ memberId }) => memberId === id);
  const box = { backgroundColor: colors.inset, borderColor: colors.border, borderWidth };

  async function changeFront(service: typeof switchFront): Promise<void> {
    const outcome = await run(service, id);
    if (outcome.ok && outcome.value) offerUndo(outcome.value, name);
  }

  return (
    <Stack gap="sm" style={styles.actions}>
      {member.archived ? (
        <Button
          small
          icon="arrow-undo-outline"
          label={t('members.archive.restore')}
          onPress={() => run(setArchived, id, false)}
        />
      ) : (
        <Stack wrap gap="sm">
          <Button
            small
            grow
            icon="person-outline"
            label={t(entry?.isPrimary ? 'front.now' : 'members.act.front')}
            disabled={entry?.isPrimary}
            onPress={() => changeFront(switchFront)}
          />
          <Button
            small
            grow
            variant="secondary"
            icon={entry ? 'stop-circle-outline' : 'people-outline'}
            label={t(entry ? 'front.endOne' : 'front.role.coFront')}
            onPress={() => changeFront(toggleCoFront)}
          />
        </Stack>
      )}
      <Stack wrap gap="sm">
        {!member.isCustomFront && (
          <Button
            small
            grow
            variant="secondary"
            icon="mail-outline"
            label={t('members.act.leaveNote')}
            onPress={() => navigate('NoteEditor', { toMemberId: id })}
          />
        )}
        <Touchable
          role="checkbox"
          aria-checked={favorite}
          label={t('members.favorite')}
          style={[styles.star, box, member.isCustomFront && styles.wide]}
          onPress={() => run(saveMember, id, { favorite: !favorite })}
        >
          <Icon name={favorite ? 'star' : 'star-outline'} size={22} />
        </Touchable>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACE.xs },
  star: { width: 56, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  wide: { flexGrow: 1 },
});
