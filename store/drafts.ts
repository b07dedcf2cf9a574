import { create } from 'zustand';

import type { Context } from '@/services/context';
import { onPresenceChange } from '@/services/device/presence';
import { type Drafts, getDrafts, saveDrafts } from '@/services/drafts/draft.service';

import { attempt } from './run-service';

const SAVE_DELAY_MS = 300;

const useDrafts = create<Drafts>(() => ({}));
const unsaved: Drafts = {};
let timer: ReturnType<typeof setTimeout> | undefined;

export async function loadDrafts(context: Context): Promise<void> {
  const stored = await getDrafts(context);
  useDrafts.setState({ ...stored, ...unsaved }, true);
}

async function storeUnsaved(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  const changes = { ...unsaved };
  if (Object.keys(changes).length === 0) return;
  // After a failure the text is still on screen, and the next change tries again.
  if (!(await attempt(saveDrafts, changes)).ok) return;
  for (const key of Object.keys(changes)) if (unsaved[key] === changes[key]) delete unsaved[key];
}

onPresenceChange((isHere) => !isHere && void storeUnsaved());

export function readDraft<T>(key: string): T | undefined {
  return useDrafts.getState()[key] as T | undefined;
}

export function useDraft<T>(key: string): T | undefined {
  return useDrafts((drafts) => drafts[key] as T | undefined);
}

/** Undefined forgets the draft, at once, so that what was sent never comes back. */
export function writeDraft(key: string, draft: unknown): void {
  unsaved[key] = draft;
  useDrafts.setState({ [key]: draft });
  if (draft === undefined) void storeUnsaved();
  else timer ??= setTimeout(storeUnsaved, SAVE_DELAY_MS);
}

/** Text that survives the lock and the app being closed. Setting it to '' forgets it. */
export function useDraftText(key: string): [string, (text: string) => void] {
  const text = useDraft<string>(key);
  return [text ?? '', (next) => writeDraft(key, next || undefined)];
}
