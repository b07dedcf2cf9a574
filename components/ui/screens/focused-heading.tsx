import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveFocusTo } from '@/services/device/screen-reader';

import { AppText } from '../display/app-text';

type Props = { title: string } & ComponentProps<typeof AppText>;

/** The title of something drawn over the app, which takes the focus as it opens. */
export function FocusedHeading({ title, ...look }: Props): ReactElement {
  const heading = useRef<View>(null);
  useEffect(() => (heading.current ? moveFocusTo(heading.current) : undefined), []);
  return (
    <View ref={heading} accessible role="heading" aria-level={1} style={styles.heading}>
      <AppText variant="heading" {...look}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
});
