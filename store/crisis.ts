import { create } from 'zustand';

import { getCrisisMessage } from '@/services/care/crisis-message.service';
import type { Context } from '@/services/context';
import { rememberFocus } from '@/services/device/screen-reader';

export type CrisisPage = 'lines' | 'grounding' | 'safetyPlan';

/** Held in memory, so that help never waits for the database. Its use is not recorded. */
export const useCrisis = create<{ page: CrisisPage | null; message: string }>(() => ({
  page: null,
  message: '',
}));

let restoreFocus: (() => void) | undefined;

/** Null closes the crisis screen. */
export function showCrisisPage(page: CrisisPage | null): void {
  if (useCrisis.getState().page === null) restoreFocus = rememberFocus();
  useCrisis.setState({ page });
  if (page === null) restoreFocus?.();
}

export async function loadCrisisMessage(context: Context): Promise<void> {
  useCrisis.setState({ message: await getCrisisMessage(context) });
}
