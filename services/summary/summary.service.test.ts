import { DomUtils, parseDocument } from 'htmlparser2';

import { DAY, HOUR } from '@/constants/time';
import { addMember, at } from '@/testing/context';
import { storeEntry } from '@/testing/front';
import { EVERYTHING, HOSTILE, requestFor, systemWithWriting } from '@/testing/summary';
import { setTimeZone } from '@/testing/time-zone';

import { getLastSummaryEnd, noteSummaryShared } from './last-summary.service';
import { listJournalChoices, writeSummaryPage } from './summary.service';
import { saveGroup, setGroupMembers } from '../members/group.service';

beforeEach(() => setTimeZone('UTC'));

const textsOf = (html, tag) =>
  DomUtils.getElementsByTagName(tag, parseDocument(html)).map(DomUtils.textContent);

test('it has the figures and a strip a day, and no writing unless asked', async () => {
  const html = await writeSummaryPage(await systemWithWriting(), requestFor());
  expect(textsOf(html, 'dd')).toEqual(['11 h', '13 h', '3']);
  expect(textsOf(html, 'td').slice(0, 12)).toEqual([
    ...['A.W.Ash Winter', '8 h', '67%', '73%'],
    ...['B.Bo', '3 h', '25%', '27%'],
    ...['B.A.Bo asleep', '1 h', '8%', '9%'],
  ]);
  expect(html.match(/class="strip"/g)).toHaveLength(1);
  expect(html).not.toMatch(/tired|Told|slept|Never/);
});

test('each kind of writing comes only with its own tick, and spoilers stay hidden', async () => {
  const context = await systemWithWriting();
  const holds = async (changes) =>
    (await writeSummaryPage(context, requestFor(changes))).match(/tired|Told|slept|Never|secret/g);
  expect(await holds({ statuses: true })).toEqual(['tired']);
  expect(await holds({ notes: true })).toEqual(['Told']);
  expect(await holds({ journalIds: ['chosen', 'deleted meanwhile'] })).toEqual(['slept']);
  expect(await listJournalChoices(context, requestFor())).toHaveLength(2);
  expect(await listJournalChoices(context, { from: null, to: at('2026-11-30') })).toEqual([]);
});

test('with initials no name is anywhere in the page, and a group counts only its own', async () => {
  const context = await systemWithWriting();
  const group = {
    name: 'Ash’s people',
    description: null,
    color: null,
    emoji: null,
    parentId: null,
  };
  const groupId = await saveGroup(context, null, group);
  await setGroupMembers(context, groupId, ['ash', 'asleep']);
  const html = await writeSummaryPage(
    context,
    requestFor({ ...EVERYTHING, initials: true, groupId }),
  );
  expect(html).not.toMatch(/\b(ash|winter|bo)\b/i);
  expect(textsOf(html, 'p')).toEqual(
    expect.arrayContaining([
      'Only the group A.W.’s people and its subgroups are counted.',
      'Told @B. about [Spoiler]\nand A.W.',
      'A.W. slept well',
    ]),
  );
  expect(textsOf(html, 'dd')[0]).toBe('9 h');
  expect(html).toContain('aria-label="A.W., B. asleep"');
});

test('users’ text stays text', async () => {
  const context = await systemWithWriting();
  const id = await addMember(context, HOSTILE);
  await storeEntry(context, id, '2026-11-30T12:00Z', '2026-11-30T13:00Z', {
    status: HOSTILE,
    notes: HOSTILE,
  });
  const html = await writeSummaryPage(context, requestFor(EVERYTHING));
  expect(textsOf(html, 'img')).toEqual([]);
  expect(textsOf(html, 'b')).toContain(HOSTILE);
  expect(textsOf(html, 'p').filter((text) => text === HOSTILE)).toHaveLength(2);
});

test('years have strips for the last one, and totals and notes for all', async () => {
  const context = await systemWithWriting();
  await storeEntry(context, 'bo', '2020-01-01T08:00Z', '2020-01-01T09:00Z', { notes: 'Long ago' });
  const html = await writeSummaryPage(context, requestFor({ from: null, notes: true }));
  expect(html.match(/class="strip"/g)).toHaveLength(366);
  expect(html).toMatch(/last 366 days[^]*Long ago/);
  expect(textsOf(html, 'dd')[0]).toBe('14 h');
});

test('a summary counts as the last one from the next day, and an older range moves nothing back', async () => {
  const context = await systemWithWriting();
  const first = context.now();
  await noteSummaryShared(context, first);
  expect(await getLastSummaryEnd(context)).toBeNull();

  context.clock.time += 7 * DAY;
  const second = context.now();
  for (const until of [second, first - DAY]) {
    await noteSummaryShared(context, until);
    context.clock.time += HOUR;
    expect(await getLastSummaryEnd(context)).toBe(first);
  }
  context.clock.time += DAY;
  expect(await getLastSummaryEnd(context)).toBe(second);
});
