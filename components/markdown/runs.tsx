import { type ReactElement, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextSpan } from '@/components/ui/display/text-span';
import { useTheme } from '@/hooks/use-theme';
import type { Inline } from '@/utils/markdown/inline';

import { RevealSpoilerContext } from './look';
import { TextWithMentions } from './mentions';
import { WebLink } from './web-link';

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });
const PADDING = '\u00a0';

export function Runs({ runs }: { runs: Inline[] }): (ReactElement | string)[] {
  return runs.map((run, index) => {
    if (run.type !== 'text') return <Styled key={index} run={run} />;
    return run.text.includes('@') ? <TextWithMentions key={index} text={run.text} /> : run.text;
  });
}

function Styled({ run }: { run: Exclude<Inline, { type: 'text' }> }): ReactElement {
  const { t } = useTranslation();
  const { colors, font } = useTheme();
  const reveal = useContext(RevealSpoilerContext);
  const inset = { color: colors.text, backgroundColor: colors.inset };

  if (run.type === 'spoiler') {
    const cover = { color: colors.card, backgroundColor: colors.muted };
    return (
      <TextSpan style={cover} onPress={() => reveal(run.number)}>
        {PADDING + t('markdown.showSpoiler').replaceAll(' ', PADDING) + PADDING}
      </TextSpan>
    );
  }

  const children = <Runs runs={run.children} />;
  if (run.type === 'link') return <WebLink address={run.address}>{children}</WebLink>;
  if (run.type === 'picture') {
    const placeholder = (
      <TextSpan style={inset}>
        [{t('markdown.picture')}
        {run.children.length > 0 && ': '}
        {children}]
      </TextSpan>
    );
    return run.address ? <WebLink address={run.address}>{placeholder}</WebLink> : placeholder;
  }

  // The dyslexia font is bold by its family, and the others by their weight.
  const { fontFamily, fontWeight } = font(1, '700');
  const style = {
    strong: fontFamily ? { fontFamily } : { fontWeight },
    em: styles.italic,
    s: styles.struck,
    code: [styles.code, inset],
  }[run.type];
  return <TextSpan style={style}>{children}</TextSpan>;
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE },
});
