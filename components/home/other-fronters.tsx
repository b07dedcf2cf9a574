import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useFronters } from '@/components/front/use-fronters';
import { MemberAvatar } from '@/components/members/member-avatar';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import type { ShownEntry } from '@/types/front';

import { FrontListSheet } from './front-list-sheet';

const PICTURES = 4;

type Props = { entries: ShownEntry[]; shown: number; withPictures: boolean };

/** Stands for the fronters after the first `shown`, and opens a list of everyone who is here. */
export function OtherFronters({ entries, shown, withPictures }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const open = useOpenOverlay();
  const { namesOf } = useFronters();
  const others = entries.slice(shown);

  return (
    <Touchable
      label={t('several.others', { names: namesOf(others.map(({ memberId }) => memberId)) })}
      onPress={() => open(<FrontListSheet />)}
      style={[styles.chip, { backgroundColor: colors.inset, borderColor: colors.outline }]}
    >
      <AppText variant="label">{`+${others.length}`}</AppText>
      {withPictures &&
        others
          .slice(0, PICTURES)
          .map(({ id, member }) => <MemberAvatar key={id} member={member} size={34} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.iconButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
