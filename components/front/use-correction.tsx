import { useOpenOverlay } from '@/hooks/use-overlay';
import { correctHistory, type CorrectionResult } from '@/services/front/front-entry.service';
import { type Outcome, run } from '@/store/run-service';
import { hideToast } from '@/store/toasts';
import type { Correction, FrontChange, Way, WayToSave } from '@/types/front';

import { WaysSheet } from './ways-sheet';

/** The question was left unanswered: nothing is saved, and there is nothing to report. */
const CALLED_OFF = { ok: false, message: '' } as const;

type Saved = Outcome<FrontChange | null>;

/** Saves a correction, first showing what would happen to any entries that it meets. */
export function useCorrection(): (correction: Correction) => Promise<Saved> {
  const open = useOpenOverlay();
  const ask = (ways: WayToSave[]): Promise<Way | null> =>
    new Promise((resolve) =>
      open(<WaysSheet ways={ways} onChoose={resolve} />, () => resolve(null)),
    );

  return async (correction) => {
    let way: Way | null | undefined;
    while (way !== null) {
      const outcome: Outcome<CorrectionResult> = await run(correctHistory, correction, way);
      if (!outcome.ok) return outcome;
      if ('change' in outcome.value) return { ok: true, value: outcome.value.change };
      // The Undo of the correction before would lie over the effects.
      hideToast();
      way = await ask(outcome.value.ways);
    }
    return CALLED_OFF;
  };
}
