import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ImportFlow, type ImportStep, type PreviewStep } from '@/store/import-flow';

/** A flow that lasts as long as the screen. Leaving stops its work and removes its file. */
export function useImportFlow(isFirstLaunch: boolean): ImportFlow {
  const [flow] = useState(() => new ImportFlow(isFirstLaunch));
  useEffect(() => () => flow.close(), [flow]);
  return flow;
}

export function useImportStep(flow: ImportFlow): ImportStep {
  return useStore(flow.store);
}

/** For a sheet over the preview, which keeps up with each answer. Null once the preview is gone. */
export function usePreviewStep(flow: ImportFlow): PreviewStep | null {
  return useStore(flow.store, (step) => (step.name === 'preview' ? step : null));
}
