import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { TextSpan } from '@/components/ui/display/text-span';
import { useTheme } from '@/hooks/use-theme';

import { LookContext } from './look';

type Props = { onPress: () => void; children: ReactNode };

export function InlineLink({ onPress, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { color = colors.accent } = useContext(LookContext);
  return (
    <TextSpan style={[styles.link, { color }]} onPress={onPress}>
      {children}
    </TextSpan>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
