import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ROLE_ICONS, roleOf } from '@/components/front/role';
import { MemberAvatar } from '@/components/members/member-avatar';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { ShownEntry } from '@/types/front';
import { withOpacity } from '@/utils/color';

import type { ChipSize } from './chip-layout';

const PICTURE: Record<ChipSize, number> = {
  whole: 56,
  half: 32,
  detailed: 34,
  named: 32,
  picture: 28,
};
const NOTES_ICON = 'document-text-outline';
/** A longer name would be cut off beside a picture. */
const FITTING_NAME = 13;

type Props = {
  entry: ShownEntry;
  size: ChipSize;
  name: string;
  shortName: string;
  role: string;
  length: string;
  /** Both as plain text, with their spoilers hidden. */
  status: string | null;
  notes: string | null;
  ink: string;
  isFilled: boolean;
};

function Detail(props: { text: string; icon?: IconName; ink: string }): ReactElement {
  return (
    <Stack row gap="xs">
      {props.icon && <Icon name={props.icon} size={13} color={props.ink} />}
      <AppText variant="caption" color={props.ink} numberOfLines={1}>
        {props.text}
      </AppText>
    </Stack>
  );
}

/** As much about a fronter as the chip has room for. The picture and the name are the last to go. */
export function ChipContent(props: Props): ReactElement {
  const { entry, size, name, shortName, role, length, status, notes, ink, isFilled } = props;
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const roleIcon = ROLE_ICONS[roleOf(entry)];
  const picture = (
    <View style={[styles.ring, { borderColor: withOpacity(ink, isFilled ? 0.6 : 0) }]}>
      <MemberAvatar member={entry.member} size={PICTURE[size]} />
    </View>
  );
  const words = (
    <>
      <Detail ink={ink} text={status ?? `+ ${t('front.entry.status')}`} />
      {notes ? <Detail ink={ink} icon={NOTES_ICON} text={notes} /> : null}
    </>
  );

  switch (size) {
    case 'whole':
      return (
        <>
          {!isCramped && picture}
          <Stack grow gap="none">
            <AppText variant="heading" color={ink} numberOfLines={1}>
              {name}
            </AppText>
            <Detail ink={ink} icon={roleIcon} text={isCramped ? length : `${length} · ${role}`} />
            {words}
          </Stack>
          {!isCramped && <Icon name="create-outline" color={ink} />}
        </>
      );
    case 'half':
      return (
        <Stack grow gap="none">
          <Stack row gap="sm">
            {picture}
            <AppText
              variant="label"
              size={name.length > FITTING_NAME ? 13 : 15}
              color={ink}
              numberOfLines={2}
            >
              {name}
            </AppText>
          </Stack>
          <Detail ink={ink} icon={roleIcon} text={length} />
          {words}
        </Stack>
      );
    case 'detailed':
      return (
        <>
          {picture}
          <Stack grow gap="none">
            <AppText variant="label" size={15} color={ink} numberOfLines={1}>
              {name.length > FITTING_NAME ? shortName : name}
            </AppText>
            <Detail ink={ink} icon={notes ? NOTES_ICON : roleIcon} text={status ?? length} />
          </Stack>
        </>
      );
    default:
      return (
        <>
          {picture}
          <AppText
            variant="label"
            size={size === 'named' ? 13 : 12}
            color={ink}
            numberOfLines={size === 'named' ? 2 : 1}
          >
            {/* Under a picture, a full stop would push out the letter that tells two apart. */}
            {size === 'named' ? shortName : shortName.replace(/\.$/, '')}
          </AppText>
        </>
      );
  }
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderRadius: RADIUS.pill },
});
