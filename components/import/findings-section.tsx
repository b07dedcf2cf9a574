import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { Finding } from '@/services/import/findings';

import { COUNTED_KINDS, FindingsSheet } from './findings-sheet';

const ICONS = {
  skipped: 'play-skip-forward-outline',
  notBroughtOver: 'file-tray-outline',
  repaired: 'construct-outline',
} as const;

/** Everything that does not come over just as it was, by kind. */
export function FindingsSection({ findings }: { findings: Finding[] }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  if (findings.every(({ kind }) => kind === 'notice')) return null;

  return (
    <Section>
      {COUNTED_KINDS.map((kind) => {
        const ofKind = findings.filter((finding) => finding.kind === kind);
        const label = t(`importPreview.kinds.${kind}`);
        return (
          ofKind.length > 0 && (
            <Row
              key={kind}
              icon={ICONS[kind]}
              label={label}
              value={number(ofKind.reduce((sum, { count }) => sum + count, 0))}
              onPress={() => open(<FindingsSheet title={label} findings={ofKind} />)}
            />
          )
        );
      })}
    </Section>
  );
}
