import { applyWording } from '@/locales/i18n';
import { RECORDS, SINGLE_RECORDS } from '@/services/records/registry';
import { updateSettings } from '@/services/settings/settings.service';
import { addMember, createTestContext } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { exported, importContent } from '@/testing/import-samples';
import {
  add,
  addedInAll,
  hour,
  richSource,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
import { entryList, historyOf, listed, previewOf, TAKE_ALL } from '@/testing/merge-files';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { aspectsOf } from './aspects';
import { fieldLabel } from './shown';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function laterFile(exportedAt = hour(48)) {
  const file = richSource({ exportedAt });
  file.members[0].description = 'Likes tea';
  file.groups[0].members.push('ash');
  file.intervals[0].notes = 'Dentist';
  file.journal[0].body = 'Rain, and three more pages';
  file.polls[0].votes.push({ member: 'ash', option: 'Yes' });
  return file;
}
const LATER = [
  'fill Ash description',
  'fill Inner members Ash',
  'change Day body',
  'fill Tea? votes Ash',
  'fill Ash notes',
];

describe('a later file with more words, votes and memberships', () => {
  beforeEach(() => add(context, richSource()));
  const stillListed = async () =>
    listed(await previewOf(context, laterFile(), { comparesAgain: true }));

  it('lists them, here beside there', async () => {
    const preview = await previewOf(context, laterFile());
    expect(listed(preview)).toEqual(LATER);
    expect(preview.differences[2]).toMatchObject({
      type: 'journalEntries',
      at: hour(3),
      here: { text: 'Rain' },
      there: { text: 'Rain, and three more pages' },
    });
  });

  it.each([
    ['none', LATER],
    ['fill', ['change Day body']],
    ['all', []],
  ])('takes %s', async (differences, left) => {
    const { differencesTaken } = await add(context, laterFile(), { differences });
    expect(differencesTaken).toBe(LATER.length - left.length);
    expect(await stillListed()).toEqual(left);
  });

  it('takes them one by one', async () => {
    const [first, , third] = (await previewOf(context, laterFile())).differences;
    await add(context, laterFile(), {
      differences: 'fill',
      differenceAnswers: { [first.key]: false, [third.key]: true },
    });
    expect(await stillListed()).toEqual(['fill Ash description']);
    expect((await stored(context)).journalEntries[0].body).toBe('Rain, and three more pages');
  });

  it('lists one that was declined again only when the file changes it', async () => {
    await add(context, laterFile());
    const third = laterFile(hour(72));
    expect(listed(await previewOf(context, third))).toEqual([]);
    third.members[0].pronouns = 'they';
    third.journal[0].body += ', and a fourth';
    expect(listed(await previewOf(context, third))).toEqual([
      'fill Ash pronouns',
      'change Day body',
    ]);
  });

  it('leaves alone what was written here and the file never had', async () => {
    await runSql(context, "UPDATE members SET name = 'Ashley', helps = 'Quiet' WHERE name = 'Ash'");
    await add(context, laterFile(), TAKE_ALL);
    expect((await stored(context)).members[0]).toMatchObject({
      name: 'Ashley',
      helps: 'Quiet',
      description: 'Likes tea',
    });
  });
});

it('lists what a later file no longer has, and archives a member who has other history', async () => {
  const journal = [{ id: 'j', title: 'Day', body: 'Rain', createdAt: hour(1) }];
  await add(context, entryList([['Bo', 1, 2]], { at: 5, journal }));
  await add(context, entryList([['Cy', 3, 4]], { format: 'prism' }));
  const later = entryList([], { at: 6, members: ['Ash'] });
  expect(listed(await previewOf(context, later)).sort()).toEqual(
    ['Bo', 'Bo', 'Cy', 'Day'].map((name) => `removed ${name} record`),
  );
  await add(context, later, TAKE_ALL);
  expect(await stored(context)).toMatchObject({
    journalEntries: [],
    members: [{ name: 'Ash' }, { name: 'Cy', archived: true }],
  });
  expect(await historyOf(context)).toEqual(['Cy 3-4']);
});

it('archives nobody by filling in, and ends the front of one who is archived', async () => {
  await add(context, entryList([['Ash', 1]], { at: 2 }));
  const later = entryList([['Ash', 1]], {
    at: 3,
    members: [{ id: 'Ash', name: 'Ash', archived: true }, 'Bo', 'Cy'],
  });
  expect(listed(await previewOf(context, later))).toEqual(['change Ash archived']);
  await add(context, later, TAKE_ALL);
  expect(await historyOf(context)).toEqual(['Ash 1-732']);
});

it('never puts a group inside itself', async () => {
  const file = (at, parent) =>
    source({
      members: ['A'],
      exportedAt: hour(at),
      groups: [
        { id: 'a', name: 'A', parent },
        { id: 'b', name: 'B' },
      ],
    });
  await add(context, file(1));
  await runSql(
    context,
    `UPDATE "groups" SET parent_id = (SELECT id FROM "groups" WHERE name = 'A') WHERE name = 'B'`,
  );
  await add(context, file(2, 'b'), TAKE_ALL);
  expect((await stored(context)).groups[0].parentId).toBeNull();
});

it('finds no difference in Porch’s own labels after a change of language', async () => {
  const members = [{ id: 'a', name: '', birthday: '03-14' }];
  const file = (yes) =>
    source({
      members,
      polls: [{ id: 'p', question: 'Tea?', options: [{ id: 'y', label: yes }], votes: [] }],
    });
  await add(context, file('Yes'));
  applyWording({ ...DEFAULT_SETTINGS, language: 'de' });
  const preview = await previewOf(context, file('Ja')).finally(() =>
    applyWording({ ...DEFAULT_SETTINGS, language: 'en' }),
  );
  expect(listed(preview)).toEqual([]);
});

it('offers the new fields of a file that release 1 imported', async () => {
  await add(context, richSource());
  await runSql(context, 'UPDATE import_links SET origin = NULL, outcome = NULL, version = NULL');
  await runSql(context, 'DELETE FROM import_files');
  const file = richSource({ system: { name: 'The Porch' } });
  file.members[0].emoji = '🌙';
  Object.assign(file.polls[0], {
    description: 'At four',
    votes: [{ member: 'Bo', option: 'No', comment: 'Coffee' }],
  });

  expect(listed(await previewOf(context, file))).toEqual([
    'fill The Porch name',
    'fill Ash emoji',
    'fill Tea? description',
    'fill Tea? comment Bo',
  ]);
  expect(addedInAll(await add(context, file, { differences: 'fill' }))).toBe(0);
  expect(await stored(context)).toMatchObject({
    systemProfile: { name: 'The Porch' },
    polls: [{ description: 'At four', votes: [{ comment: 'Coffee' }] }],
  });
  expect(listed(await previewOf(context, file))).toEqual([]);
});

it('has words for every field that it compares', () => {
  const aspects = [...Object.values(RECORDS), ...Object.values(SINGLE_RECORDS)].flatMap(aspectsOf);
  const unnamed = aspects
    .map(({ name }) => name)
    .filter((name) => fieldLabel(name).endsWith('other'));
  expect(new Set(unnamed)).toEqual(new Set(['updatedAt', 'editedAt']));
});

describe('our own export', () => {
  it('is compared with what is here each time', async () => {
    await add(context, richSource());
    await runSql(context, "INSERT INTO crisis_message VALUES (1, 'Help', 1)");
    const file = await exported(context);
    await runSql(context, "UPDATE members SET pronouns = 'xe' WHERE name = 'Bo'");
    await runSql(context, "UPDATE crisis_message SET body = 'Call me'");
    await runSql(context, 'DELETE FROM notes');
    for (let times = 0; times < 2; times++) {
      const preview = await previewOf(context, await readContent(file));
      expect(listed(preview)).toEqual(['change body', 'change Bo pronouns']);
      expect(preview.deleted).toMatchObject([{ label: 'Keys' }]);
      expect(addedInAll(await importContent(context, file))).toBe(0);
    }
  });

  it("shows a reminder's weekdays by name", async () => {
    await runSql(context, `INSERT INTO reminders VALUES ('r', '09:00', '[1,7]', 0)`);
    const file = await exported(context);
    await runSql(context, `UPDATE reminders SET weekdays = '[3]'`);
    const { differences } = await previewOf(context, await readContent(file));
    expect(differences).toMatchObject([
      { here: { text: 'Wednesday' }, there: { text: 'Monday, Sunday' } },
    ]);
  });

  it('brings its settings only to an app with no records', async () => {
    await updateSettings(context, { language: 'de' });
    const file = await exported(context);
    const [empty, used] = [await createTestContext(), await createTestContext()];
    await addMember(used, 'Here');
    for (const phone of [empty, used]) {
      await updateSettings(phone, { language: 'fr', firstLaunchDone: true });
      await importContent(phone, file);
    }
    expect([
      (await stored(empty)).settings.language,
      (await stored(used)).settings.language,
    ]).toEqual(['de', 'fr']);
  });

  it('carries what was declined and deleted to a new phone', async () => {
    await add(context, richSource());
    await add(context, laterFile());
    await runSql(context, 'DELETE FROM notes');
    const phone = await createTestContext();
    await importContent(phone, await exported(context));
    for (const file of [richSource(), laterFile(), laterFile(hour(72))]) {
      expect(await previewOf(phone, file)).toMatchObject({
        differences: [],
        deleted: [{ label: 'Keys' }],
      });
    }
  });
});
