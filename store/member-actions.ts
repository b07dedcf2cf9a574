import { i18n } from '@/locales/i18n';
import {
  type BulkAction,
  changeMembers,
  undoBulkChange,
} from '@/services/members/bulk-change.service';

import { run } from './run-service';
import { showToast } from './toasts';

const DONE = {
  archived: ['restore', 'archive'],
  favorite: ['unfavorite', 'favorite'],
  group: ['removeFromGroup', 'addToGroup'],
} as const;

/** Changes the members, says how many that was, and offers one Undo. False if it failed. */
export async function changeWithUndo(memberIds: string[], action: BulkAction): Promise<boolean> {
  const outcome = await run(changeMembers, memberIds, action);
  if (!outcome.ok) return false;
  const count = outcome.value.memberIds.length;
  const undo = {
    label: i18n.t('common.undo'),
    onPress: () => void run(undoBulkChange, outcome.value),
  };
  const done = DONE[action.set][action.to ? 1 : 0];
  showToast(
    count > 0
      ? { message: i18n.t(`memberList.done.${done}`, { count }), action: undo }
      : { message: i18n.t('memberList.done.nothing') },
  );
  return true;
}
