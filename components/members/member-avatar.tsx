import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';

import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { usePhotoAddress } from '@/hooks/use-photo-address';
import { useTheme } from '@/hooks/use-theme';
import type { MemberSummary } from '@/types/model';
import { inkOn } from '@/utils/color';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { firstCharacter, firstEmoji, withEmoji } from '@/utils/text';

export type Face = Pick<MemberSummary, 'name' | 'color' | 'photoUri' | 'emoji'> & { id?: string };

type Props = {
  /** Missing for writing whose author was deleted. */
  member: Face | null | undefined;
  size?: number;
};

function initialOf(name: string): string {
  const fromFirstLetter = name.replace(/^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u, '');
  return firstCharacter(fromFirstLetter).toUpperCase();
}

/** The emoji goes with the name where a photo has taken its place. */
export function nameBesideAvatar(member: Face): string {
  return member.photoUri ? withEmoji(member) : member.name;
}

function Photo({ path }: { path: string }): ReactElement {
  // No disk cache: a copy there would outlive the member.
  return (
    <Image
      source={usePhotoAddress(path)}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel=""
      style={styles.photo}
    />
  );
}

/** A photo ringed in the member's colour, or their emoji or initial on it. */
export function MemberAvatar({ member, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const color = member?.color ?? colors.inset;
  const sign = firstEmoji(member?.emoji);
  const isNotSure = member?.id === NOT_SURE_ID;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      {(sign || member?.name) && !isNotSure ? (
        <AppText
          variant="heading"
          size={size * (sign ? 0.5 : 0.42)}
          maxScale={1}
          color={inkOn(color)}
        >
          {sign ?? initialOf(member?.name ?? '')}
        </AppText>
      ) : (
        <Icon name={isNotSure ? 'help' : 'person-outline'} size={size / 2} color={inkOn(color)} />
      )}
      {member?.photoUri ? <Photo path={member.photoUri} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', inset: 2, borderRadius: 999 },
});
