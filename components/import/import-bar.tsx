import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/controls/button';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { CRISIS_BUTTON, RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { RECORD_TYPES } from '@/services/import/findings';
import { type ImportFlow, type PreviewStep, removesRecords } from '@/store/import-flow';

type Props = { flow: ImportFlow; step: PreviewStep };

/** Stays in view under the preview, and starts the import. Replace first says what will go. */
export function ImportBar({ flow, step: { plan, choices } }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { confirm } = useDialog();
  const { surface } = useTheme();
  const { isCramped } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { willRemove, format } = plan.preview;
  const asksFirst = choices.mode === 'replace' && (removesRecords(plan) || !flow.isFirstLaunch);

  function confirmReplace(): Promise<boolean> {
    const going = RECORD_TYPES.flatMap((type) => {
      const count = willRemove?.[type];
      const label = t(`importing.types.${type}`);
      return count ? [`• ${t('common.labelAndValue', { label, value: number(count) })}`] : [];
    });
    const paragraphs = [
      ...(going.length > 0 ? [[t('importPreview.replace.going'), ...going].join('\n')] : []),
      t(format === 'porch' ? 'importPreview.replace.ownExport' : 'importPreview.replace.staying'),
      t('importPreview.replace.snapshot'),
    ];
    return confirm({
      title: t('importPreview.replace.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('importPreview.mode.replace'),
      danger: true,
    });
  }

  async function start(): Promise<void> {
    if (!asksFirst || (await confirmReplace())) await flow.confirm();
  }

  return (
    <View
      style={[
        surface,
        styles.bar,
        isCramped && styles.besideCrisisButton,
        { paddingBottom: bottom + SPACE.sm },
      ]}
    >
      <Button
        variant={asksFirst ? 'danger' : 'primary'}
        label={t(asksFirst ? 'importPreview.mode.replace' : 'importPreview.start')}
        spokenLabel={asksFirst ? t('importPreview.replace.title') : undefined}
        busy={choices !== plan.choices}
        onPress={start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderBottomWidth: 0,
  },
  // With large text the bar grows up to where the button floats.
  besideCrisisButton: { paddingRight: CRISIS_BUTTON.size + 2 * CRISIS_BUTTON.margin },
});
