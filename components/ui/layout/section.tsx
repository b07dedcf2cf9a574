import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Card } from './card';
import { Divider } from './divider';
import { SectionTitle } from './section-title';
import { Stack } from './stack';
import { AppText } from '../display/app-text';

type Props = { title?: string; hint?: string; children: ReactNode };

/** A title over one card of rows, with a line between each and an optional hint below. */
export function Section({ title, hint, children }: Props): ReactElement {
  const rows: ReactElement[] = [];
  Children.forEach(children, (child, index) => {
    if (!isValidElement(child)) return;
    rows.push(
      <Fragment key={child.key ?? index}>
        {rows.length > 0 && <Divider />}
        {child}
      </Fragment>,
    );
  });

  return (
    <Stack gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <Card flush>{rows}</Card>
      {hint !== undefined && (
        <AppText variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs },
});
