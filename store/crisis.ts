import { create } from 'zustand';

import { getCrisisMessage } from '@/services/care/crisis-message.service';
import type { Context } from '@/services/context';
import { rememberFocus } from '@/services/device/screen-reader';

import { changeSettings } from './settings';
import { hideToast } from './toasts';

export type CrisisPage = 'lines' | 'grounding' | 'safetyPlan';

type Crisis = {
  page: CrisisPage | null;
  message: string;
  /** Chosen while it could not be stored, as behind the lock. It holds until Porch is closed. */
  unsavedCountry: string | null;
};

/** Held in memory, so that help never waits for the database. Its use is not recorded. */
export const useCrisis = create<Crisis>(() => ({ page: null, message: '', unsavedCountry: null }));

let restoreFocus: (() => void) | undefined;

/** Null closes the crisis screen. */
export function showCrisisPage(page: CrisisPage | null): void {
  if (useCrisis.getState().page === null) {
    restoreFocus = rememberFocus();
    hideToast();
  }
  useCrisis.setState({ page });
  if (page === null) restoreFocus?.();
}

/** Shows this country's lines without storing the choice. */
export function visitCountry(country: string): void {
  useCrisis.setState({ unsavedCountry: country });
}

export async function saveCountry(country: string): Promise<void> {
  visitCountry(country);
  if (await changeSettings({ country })) useCrisis.setState({ unsavedCountry: null });
}

export async function loadCrisisMessage(context: Context): Promise<void> {
  useCrisis.setState({ message: await getCrisisMessage(context) });
}
