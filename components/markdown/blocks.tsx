import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Block } from '@/utils/markdown/parse';

import { LookContext } from './look';
import { MONOSPACE, Runs } from './runs';
import { Table } from './table';

export function Blocks({ blocks }: { blocks: Block[] }): ReactElement[] {
  return blocks.map((block, index) => <OneBlock key={index} block={block} />);
}

function OneBlock({ block }: { block: Block }): ReactElement {
  const { colors } = useTheme();
  const look = useContext(LookContext);
  const line = { borderColor: look.color ?? colors.outline };

  switch (block.type) {
    case 'rule':
      return <View style={[styles.rule, line]} />;
    case 'table':
      return <Table head={block.head} rows={block.rows} />;
    case 'quote':
      return (
        <Stack gap="sm" style={[styles.quote, line]}>
          <Blocks blocks={block.blocks} />
        </Stack>
      );
    case 'list':
      return (
        <Stack gap="xs">
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} style={styles.item}>
              <AppText {...look} style={styles.marker}>
                {marker}
              </AppText>
              <Stack gap="xs" style={styles.itemText}>
                <Blocks blocks={blocks} />
              </Stack>
            </View>
          ))}
        </Stack>
      );
    case 'code':
      return (
        <AppText variant="caption" style={[styles.code, { backgroundColor: colors.inset }]}>
          <Runs runs={block.content} />
        </AppText>
      );
    default: {
      const heading = block.type === 'heading' && (block.level <= 2 ? 'heading' : 'strong');
      return (
        <AppText {...look} variant={heading || look.variant}>
          <Runs runs={block.content} />
        </AppText>
      );
    }
  }
}

const styles = StyleSheet.create({
  rule: { borderTopWidth: 1, marginVertical: SPACE.xs },
  quote: { borderLeftWidth: 3, paddingLeft: SPACE.md },
  item: { flexDirection: 'row', gap: SPACE.sm },
  marker: { flexShrink: 0 },
  itemText: { flexShrink: 1 },
  code: { fontFamily: MONOSPACE, padding: SPACE.sm, borderRadius: RADIUS.tile },
});
