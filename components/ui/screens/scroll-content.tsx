import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { useContentPadding } from './use-content-padding';

type Props = { children: ReactNode; ref?: Ref<ScrollView> };

/** A screen's scrolling column of cards. It can take the focus, so a keyboard can scroll it. */
export function ScrollContent({ children, ref }: Props): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg },
});
