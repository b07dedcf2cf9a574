import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useCloseOverlay } from '@/hooks/use-overlay';

import { Sheet } from './sheet';
import { Row, type RowProps } from '../controls/row';

export type MenuItem = Pick<RowProps, 'label' | 'detail' | 'icon' | 'danger'> & {
  onPress: () => void;
};

/** A sheet of actions, each of which closes it. An item that is false is left out. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: (MenuItem | false)[];
}): ReactElement {
  const close = useCloseOverlay();
  return (
    <Sheet title={title}>
      <View style={styles.toEdges}>
        {items.map(
          (item) =>
            item && (
              <Row
                key={item.label}
                {...item}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -SPACE.lg },
});
