import { i18n } from '@/locales/i18n';
import { vibrate } from '@/services/device/haptics';
import { announce } from '@/services/device/screen-reader';
import { undoFrontChange } from '@/services/front/front-undo';
import { endAllFronts, switchFront, toggleCoFront } from '@/services/front/front.service';
import type { ListedMember } from '@/services/members/member-list.service';
import type { FrontChange } from '@/types/front';

import { type Outcome, run } from './run-service';
import { showToast } from './toasts';

type Named = Pick<ListedMember, 'id' | 'label'>;

export function describeChange({ kind }: FrontChange, name = ''): string {
  return i18n.t(`front.done.${kind}`, { name });
}

/** A change is spoken only once it is stored. */
export function announceStored(outcome: Outcome<FrontChange | null>, name?: string): void {
  if (outcome.ok && outcome.value) announce(describeChange(outcome.value, name));
}

export async function tapMember({ id, label }: Named): Promise<void> {
  vibrate('light');
  announceStored(await run(switchFront, id), label);
}

export async function holdMember({ id, label }: Named): Promise<void> {
  vibrate('firm');
  announceStored(await run(toggleCoFront, id), label);
}

export async function endEveryFront(): Promise<void> {
  vibrate('light');
  announceStored(await run(endAllFronts));
}

let lastUndoneId: string | undefined;

export async function undoChange(change: FrontChange, name?: string): Promise<void> {
  // A double tap would otherwise be told that the history has changed since.
  if (change.id === lastUndoneId) return;
  lastUndoneId = change.id;
  vibrate('light');
  const { ok } = await run(undoFrontChange, change.id);
  if (ok) announce(i18n.t('front.undo.done', { change: describeChange(change, name) }));
  else lastUndoneId = undefined;
}

/** For a change made in a sheet, where Home's own Undo may be out of sight. */
export function offerUndo(change: FrontChange, name: string): void {
  showToast({
    message: describeChange(change, name),
    action: { label: i18n.t('common.undo'), onPress: () => void undoChange(change, name) },
  });
}
