import { eq } from 'drizzle-orm';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { createSystem, edit, storedEntries, storeEntry } from '@/testing/front';
import { takeSnapshot } from '@/testing/snapshots';

import { deleteEntry } from './front-entry.service';
import { getUndoableChange, undoFrontChange } from './front-undo';
import { switchFront } from './front.service';
import { restoreSnapshot } from '../backups/restore.service';
import { members } from '../database/schema';
import { openNodeContext } from '../device/open-context.node';
import { setArchived } from '../members/member.service';

async function afterAMistap(options = {}) {
  const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee'], options);
  const t = context.now();
  const oldId = await storeEntry(context, 'Cy', t - 3 * DAY, t - 2 * DAY);
  await storeEntry(context, 'Ash', t - HOUR, null, { status: 'at work', notes: 'Rent is paid.' });
  await storeEntry(context, 'Cy', t - MINUTE, null, { isPrimary: false });
  const before = await storedEntries(context);
  const change = await switchFront(context, 'Bo');
  context.clock.time += HOUR;
  return { context, t, before, oldId, change };
}

test('puts back the very entries, and only once', async () => {
  const { context, before, change } = await afterAMistap();
  await undoFrontChange(context, change.id);
  expect(await storedEntries(context)).toEqual(before);
  expect(await getUndoableChange(context)).toBeNull();
  await expect(undoFrontChange(context, change.id)).rejects.toThrow('undoOutdated');
});

test('is still on offer after a restart', async () => {
  const { context, before } = await afterAMistap({ onDisk: true });
  await context.db.close();
  const reopened = await openNodeContext(context.path);
  await undoFrontChange(reopened, (await getUndoableChange(reopened)).id);
  expect(await storedEntries(reopened)).toEqual(before);
  await reopened.db.close();
});

test('outlasts a changed profile, an import of older history and a save of nothing', async () => {
  const { context, change, oldId } = await afterAMistap();
  await context.db.write(({ orm }) => orm.update(members).set({ pronouns: 'they' }));
  await storeEntry(context, 'Ash', 1, 2);
  await edit(context, oldId, { status: ' ' });
  expect(await getUndoableChange(context)).toEqual(change);
});

test('brings back a deleted entry whole, with the overlap that it was imported with', async () => {
  const { context, t } = await afterAMistap();
  const id = await storeEntry(context, 'Cy', t - 4 * DAY, t - DAY, { notes: 'Keys: blue bowl.' });
  const before = await storedEntries(context);
  await undoFrontChange(context, (await deleteEntry(context, id)).id);
  expect(await storedEntries(context)).toEqual(before);
});

test.each(
  Object.entries({
    'a later switch': ({ context }) => switchFront(context, 'Cy'),
    'an edit': ({ context, oldId }) => edit(context, oldId, { status: 'calm' }),
    'archiving who would come back': ({ context }) => setArchived(context, 'Ash', true),
    'archiving who came': ({ context }) => setArchived(context, 'Bo', true),
    'an import into their time': ({ context, t }) => storeEntry(context, 'Cy', t + 1, t + HOUR),
    'an import of a running primary': ({ context, t }) => storeEntry(context, 'Dee', t - DAY),
    'a merge': ({ context }) =>
      context.db.write(({ rows }) =>
        rows(`UPDATE front_entries SET member_id = 'Ash' WHERE member_id = 'Cy'`),
      ),
    'deleting a member': ({ context }) =>
      context.db.write(({ orm }) => orm.delete(members).where(eq(members.id, 'Cy'))),
    'a restore': async ({ context }) =>
      restoreSnapshot(context, (await takeSnapshot(context, 'import')).id),
  }),
)('is refused after %s', async (_, act) => {
  const made = await afterAMistap();
  await act(made);
  const after = await storedEntries(made.context);
  expect((await getUndoableChange(made.context))?.id).not.toBe(made.change.id);
  await expect(undoFrontChange(made.context, made.change.id)).rejects.toThrow('undoOutdated');
  expect(await storedEntries(made.context)).toEqual(after);
});
