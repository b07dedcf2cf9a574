import { create } from 'zustand';

import { getCrisisMessage } from '@/services/crisis-message.service';
import type { Context } from '@/services/device/context';

export type CrisisPage = 'lines' | 'grounding' | 'safetyPlan';

/** Held in memory, so that help never waits for the database. Its use is not recorded. */
export const useCrisis = create<{ page: CrisisPage | null; message: string }>(() => ({
  page: null,
  message: '',
}));

/** Null closes the crisis screen. */
export function showCrisisPage(page: CrisisPage | null): void {
  useCrisis.setState({ page });
}

export async function loadCrisisMessage(context: Context): Promise<void> {
  useCrisis.setState({ message: await getCrisisMessage(context) });
}
