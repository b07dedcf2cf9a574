import { moveLinks } from '@/services/records/import-links.service';
import { getSettings, updateSettings } from '@/services/settings/settings.service';
import { addMember, createTestContext } from '@/testing/context';
import { exported, importContent } from '@/testing/import-samples';
import { add, addedInAll, reasons, richSource, runSql, stored } from '@/testing/import-sources';
import { addHistory } from '@/testing/stored-data';

import { exportFull } from './full-export';

const planWith = (...items) => JSON.stringify([{ key: 'reasons', items }]);

let context;
let other;
beforeEach(async () => {
  [context, other] = [await createTestContext(), await createTestContext()];
  await add(context, richSource());
  await updateSettings(context, { font: 'dyslexic', biometricLock: true, lastBackupAt: 5 });
  await runSql(context, "INSERT INTO reminders VALUES ('r', '08:00', '[1,7]', 1)");
  await runSql(context, "INSERT INTO crisis_message VALUES (1, 'Please help', 1)");
  await runSql(context, 'INSERT INTO safety_plan VALUES (1, ?, 1)', [planWith('The cat')]);
});

async function collect(pieces) {
  const all = [];
  for await (const piece of pieces) all.push(piece);
  return Buffer.concat(all);
}

describe('the full export', () => {
  it('has the data model’s field names, and neither paths nor the lock', async () => {
    const file = await exported(context);
    const fields = (list) => Object.keys(file[list][0]).join(' ');
    expect(file).toMatchObject({
      format: 'porch',
      version: 2,
      exportedAt: '2026-12-01T12:00:00.000Z',
    });
    expect(fields('members')).toBe(
      'id name pronouns color archived favorite isCustomFront createdAt importSource ' +
        'externalId roles customFields description helps emoji photoBase64',
    );
    expect(fields('groups')).toBe('id name description parentId color order emoji memberIds');
    expect(fields('frontEntries')).toBe('id memberId startAt endAt isPrimary status notes');
    expect(fields('notes')).toBe('id authorId toMemberId body pinned createdAt settled readBy');
    expect(fields('chatMessages')).toBe('id channelId memberId createdAt editedAt body replyToId');
    expect(fields('journalEntries')).toBe('id memberId createdAt updatedAt title body');
    expect(fields('polls')).toBe('id question closed createdAt description options votes');
    expect(JSON.stringify(file)).not.toMatch(/biometricLock|WhileLocked|photos\//);
  });

  it('goes page by page, and fails rather than mix two moments', async () => {
    await addHistory(context, (await stored(context)).members[1].id, 4500);
    expect(new Set((await exported(context)).frontEntries.map(({ id }) => id)).size).toBe(4503);

    const pieces = exportFull(context);
    await pieces.next();
    await updateSettings(context, { lastBackupAt: 9 });
    for (let count = 0; count < 5; count++) await pieces.next();
    await runSql(context, 'DELETE FROM members');
    await expect(collect(pieces)).rejects.toThrow('changedMeanwhile');
  });

  it.each([0, -5, 1, 59_999, 951_782_399_999, 1_796_126_400_007, 253_402_300_799_999])(
    'writes the time %i as JavaScript does',
    async (time) => {
      await runSql(context, 'UPDATE members SET created_at = ?', [time]);
      expect((await exported(context)).members[0].createdAt).toBe(new Date(time).toISOString());
    },
  );

  it('keeps any text as it is', async () => {
    const text = '%s 100% "q" \\ \n\t\u0001 \u2028 🌙 },{"id"';
    await runSql(context, 'UPDATE front_entries SET notes = ?', [text]);
    expect((await exported(context)).frontEntries[0].notes).toBe(text);
  });

  it('is still made when a photo’s file is lost', async () => {
    await context.files.remove('photos');
    expect((await exported(context)).members[0]).toMatchObject({ name: 'Ash', photoBase64: null });
  });
});

describe('importing it', () => {
  it('at first launch restores everything but the lock, without shrinking photos again', async () => {
    other.shrinkImage = jest.fn();
    await importContent(other, await exported(context));
    expect(await stored(other)).toEqual(await stored(context));
    expect(await getSettings(other)).toMatchObject({ biometricLock: false, lastBackupAt: null });
    expect(other.shrinkImage).not.toHaveBeenCalled();
  });

  it('under Replace restores everything, and no file turns the lock off', async () => {
    await addMember(other, 'Here');
    await updateSettings(other, { biometricLock: true, highContrast: true });
    await runSql(other, "INSERT INTO crisis_message VALUES (1, 'Mine', 1)");
    const file = await exported(context);
    file.settings.biometricLock = false;
    await importContent(other, file, { mode: 'replace' });
    expect(await stored(other)).toEqual(await stored(context));
    expect((await getSettings(other)).biometricLock).toBe(true);
  });

  it('otherwise brings reminders, and the plan and message only where they are empty', async () => {
    await addMember(other, 'Here');
    await runSql(other, "INSERT INTO reminders VALUES ('same', '08:00', '[7,1]', 0)");
    await runSql(other, "INSERT INTO crisis_message VALUES (1, 'Mine', 1)");
    await runSql(other, 'INSERT INTO safety_plan VALUES (1, ?, 1)', [planWith()]);
    await importContent(other, await exported(context));
    expect(await stored(other)).toMatchObject({
      reminders: [{ id: 'same' }],
      crisisMessage: { body: 'Mine' },
      safetyPlan: { sections: [{ items: ['The cat'] }] },
      settings: { font: 'system' },
    });
  });

  it('knows records that both installs imported from one file, however they were edited', async () => {
    await add(other, richSource());
    await runSql(other, "UPDATE members SET name = name || '!'");
    await runSql(other, "UPDATE chat_messages SET body = 'edited'");
    const result = await importContent(other, await exported(context));
    expect(addedInAll(result)).toBe(result.added.reminders);
  });

  it('does not bring back a member who has since been merged into another', async () => {
    const twin = await addMember(context, 'Twin');
    const file = await exported(context);
    await context.db.write(async (session) => {
      await moveLinks(session, 'members', [[twin, file.members[0].id]]);
      await session.rows('DELETE FROM members WHERE id = ?', [twin]);
    });
    expect(addedInAll(await importContent(context, file))).toBe(0);
  });

  it('repairs nothing', async () => {
    await runSql(context, "UPDATE members SET name = ' ' || printf('%.99c', 'x')");
    await runSql(context, "UPDATE front_entries SET is_primary = 0, status = printf('%.99c', 'x')");
    await runSql(context, 'UPDATE front_entries SET start_at = -5 WHERE end_at IS NOT NULL');
    await runSql(context, 'UPDATE front_entries SET start_at = 4e12 WHERE end_at IS NULL');
    await importContent(other, await exported(context));
    expect(await stored(other)).toEqual(await stored(context));
  });

  it('skips and reports records that Porch cannot have written', async () => {
    const file = await exported(context);
    const [ended, , open] = file.frontEntries;
    file.frontEntries.push(
      ended,
      { ...ended, id: 'backwards', endAt: ended.startAt },
      { ...ended, id: 'stranger', memberId: 'nobody' },
      { ...open, id: 'second open' },
      7,
    );
    file.groups[1].parentId = file.groups[0].id;
    file.settings.language = 'tlh';
    const result = await importContent(other, file);
    expect(result.added).toMatchObject({ frontEntries: 3, groups: 2 });
    expect(reasons(result)).toEqual({ unreadable: 6, groupAtTop: 1 });
  });

  it.each([
    ['unknownVersion', { version: 3 }],
    ['damaged', { members: undefined }],
    ['damaged', { frontEntries: {} }],
  ])('refuses it whole as %s with %j', async (cause, change) => {
    const file = { ...(await exported(context)), ...change };
    await expect(importContent(other, file)).rejects.toThrow(cause);
  });
});
