import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { Section } from '@/components/ui/layout/section';
import { SectionTitle } from '@/components/ui/layout/section-title';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { Way, WayToSave } from '@/types/front';

import { EffectRow } from './effect-row';

/** A start that is put a year back by mistake can meet thousands of entries. */
const ROWS_AT_A_TIME = 20;

type Props = { ways: WayToSave[]; onChoose: (way: Way) => void };

/** Shows what a correction does to each entry that it meets, and asks how to go on. */
export function WaysSheet({ ways, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [chosen, setChosen] = useState(ways[0]!);
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const hidden = chosen.effects.length - shownCount;

  function save(): void {
    onChoose(chosen.way);
    close();
  }

  return (
    <Sheet
      title={t(`corrections.title.${ways[0]?.way === 'together' ? 'together' : 'room'}`)}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {ways.length > 1 && (
        <Section>
          {ways.map((one) => (
            <ChoiceRow
              key={one.way}
              label={t(`corrections.way.${one.way}`)}
              selected={one === chosen}
              onPress={() => setChosen(one)}
            />
          ))}
        </Section>
      )}
      <SectionTitle title={t('corrections.effects.title')} />
      {chosen.effects.length === 0 && <AppText>{t('corrections.effects.none')}</AppText>}
      {chosen.effects.slice(0, shownCount).map((effect) => (
        <EffectRow key={effect.entry.id} effect={effect} />
      ))}
      {hidden > 0 && (
        <Button
          variant="quiet"
          label={t('corrections.effects.more', { hidden })}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
