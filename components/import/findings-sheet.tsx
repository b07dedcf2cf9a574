import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useFormat } from '@/hooks/use-format';
import type { Finding } from '@/services/import/findings';

/** The kinds of finding that have a count. */
export const COUNTED_KINDS = ['skipped', 'notBroughtOver', 'repaired'] as const;

function Reason({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { reason, count, examples } = finding;
  const named = examples.filter(Boolean);
  return (
    <Stack row accessible>
      <Stack grow gap="none">
        <AppText>{t(reason, { count })}</AppText>
        {named.length > 0 && (
          <AppText variant="caption" tone="muted" numberOfLines={3}>
            {[...named, ...(count > examples.length ? ['…'] : [])].join(', ')}
          </AppText>
        )}
      </Stack>
      <AppText variant="strong">{number(count)}</AppText>
    </Stack>
  );
}

/** The reasons behind a count. */
export function FindingsSheet(props: { title: string; findings: Finding[] }): ReactElement {
  const { t } = useTranslation();
  const groups = COUNTED_KINDS.map((kind) => ({
    kind,
    label: t(`importPreview.kinds.${kind}`),
    findings: props.findings.filter((finding) => finding.kind === kind),
  })).filter(({ findings }) => findings.length > 0);

  return (
    <Sheet title={props.title}>
      <Stack gap="xl">
        {groups.map(({ kind, label, findings }) => (
          <Stack key={kind}>
            <Stack gap="xs">
              {label !== props.title && (
                <AppText variant="eyebrow" tone="muted" role="heading" aria-level={2}>
                  {label}
                </AppText>
              )}
              <AppText variant="caption" tone="muted">
                {t(`importPreview.kindHints.${kind}`)}
              </AppText>
            </Stack>
            {findings.map((finding) => (
              <Reason key={`${finding.type} ${finding.reason}`} finding={finding} />
            ))}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
