import { readFileSync } from 'node:fs';

import { DAY, HOUR } from '@/constants/time';
import { switchFront } from '@/services/front/front.service';
import { addMember, at, createTestContext } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { add, hour, reasons, stored } from '@/testing/import-sources';
import { entryList, historyOf, previewOf, switchLog } from '@/testing/merge-files';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const AS_PRESELECTED = { running: null };

describe('a front left running in the app that they left', () => {
  const left = entryList([['Ash', 1]], { at: 5 });
  const next = switchLog([
    [10, 'Bo'],
    [20, 'Cy'],
  ]);

  it('is asked about, with what each answer does', async () => {
    await add(context, left);
    const preview = await previewOf(context, next);
    expect(preview.frontQuestion).toEqual({
      here: [{ name: 'Ash', since: hour(1), until: hour(10) }],
      inFile: [{ name: 'Cy', since: hour(20), untilIfKept: null }],
    });
    expect(preview.disagreeingMs).toBe(10 * HOUR);
    expect(reasons(preview)).toEqual({ openNoLength: 1 });
  });

  it('leaves the file’s fronter fronting if the file is right, however old its last switch', async () => {
    await add(context, left);
    await add(context, next, { ...AS_PRESELECTED, front: 'take-file' });
    expect(await historyOf(context)).toEqual(['Ash 1-10', 'Bo 10-20', 'Cy 20-']);
  });

  it.each([
    ['its date', 30, 'Bo 10-30'],
    ['its latest entry', null, 'Bo 10-20'],
  ])('ends the front of a file that is right, but old by %s', async (_, exported, entry) => {
    await add(context, switchLog([[1, 'Ash']]));
    const entries = [
      ['Bo', 10],
      ['Cy', 15, 20],
    ];
    const old = entryList(entries, { at: exported });
    await add(context, old, { ...AS_PRESELECTED, front: 'take-file' });
    expect(await historyOf(context)).toEqual(['Ash 1-10', entry, '+Cy 15-20']);
  });

  it('can be answered otherwise by importing the file again', async () => {
    await add(context, left);
    await add(context, next, { front: 'keep-here' });
    const { snapshotId } = await add(context, next, { front: 'take-file' });
    expect(await historyOf(context)).toEqual(['Ash 1-10', 'Bo 10-20', 'Cy 20-']);
    expect(snapshotId).not.toBeNull();
  });

  it('does not run on into the same member’s front of months later', async () => {
    await add(
      context,
      switchLog([
        [100, 'Bo'],
        [200, 'Ash'],
      ]),
    );
    await add(context, left);
    expect(await historyOf(context)).toEqual(['Ash 1-5', 'Bo 100-200', 'Ash 200-']);
  });

  it('comes over ended when its file comes second, with no question', async () => {
    await add(context, next);
    expect((await previewOf(context, left)).frontQuestion).toBeNull();
    await add(context, left);
    expect(await historyOf(context)).toEqual(['Ash 1-5', 'Bo 10-20', 'Cy 20-']);
  });
});

describe('a front that is running in the file', () => {
  const file = entryList(
    [
      ['Ash', 2],
      ['Bo', 6, 7],
    ],
    { at: 20 },
  );

  it('has its options, each with the length that results', async () => {
    context.clock.time = hour(30);
    const [front] = (await previewOf(context, file, AS_PRESELECTED)).runningFronts;
    expect(front.options).toEqual([
      { answer: 'still', endAt: null, lengthMs: 28 * HOUR },
      { answer: 'file-time', endAt: hour(20), lengthMs: 18 * HOUR },
      { answer: 'next-front', endAt: hour(6), lengthMs: 4 * HOUR },
    ]);
  });

  it.each([
    [2 * DAY - 1, 'still'],
    [2 * DAY, 'file-time'],
  ])('in a file %i ms old is preselected as %s', async (age, answer) => {
    context.clock.time = hour(20) + age;
    expect((await previewOf(context, file, AS_PRESELECTED)).runningFronts).toMatchObject([
      { chosen: { answer } },
    ]);
  });

  it.each([
    ['still', 'Ash 2-'],
    ['file-time', 'Ash 2-20'],
    ['next-front', 'Ash 2-6'],
    [hour(9), 'Ash 2-9'],
  ])('follows the answer %s', async (answer, entry) => {
    await add(context, file, { running: 'end', runningAnswers: { 0: answer } });
    expect(await historyOf(context)).toEqual([
      entry,
      answer === 'next-front' ? 'Bo 6-7' : '+Bo 6-7',
    ]);
  });

  it.each([
    ['where Porch knows of a later switch', [['Cy', 9, 10]], 'Ash 2-9'],
    ['where Porch saw that very front end', [['Ash', 2.1, 12]], 'Ash 2.1-12'],
    ['at the file’s time while someone else fronts here', [['Cy', 1]], '+Ash 2-20'],
  ])('ends %s', async (_, here, entry) => {
    await add(context, entryList(here, { format: 'prism' }));
    await add(context, file);
    expect((await historyOf(context)).filter((line) => line.includes('Ash'))).toEqual([entry]);
  });

  it('is reported when ending it leaves no length, and comes with a later file', async () => {
    await switchFront(context, await addMember(context, 'Here'));
    const result = await add(context, switchLog([[1, 'Ash']]));
    expect(result.added.frontEntries).toBe(0);
    expect(reasons(result)).toEqual({ openNoLength: 1 });
    await add(context, switchLog([[1, 'Ash'], [3]]));
    expect(await historyOf(context)).toEqual(['Ash 1-3', 'Here 732-']);
  });

  it('that was left out is asked about again, and comes only by an answer', async () => {
    const log = switchLog([
      [1, 'Ash'],
      [20, 'Bo'],
    ]);
    await add(context, log, AS_PRESELECTED);
    await add(context, log);
    expect(await historyOf(context)).toEqual(['Ash 1-20']);
    await add(context, log, { runningAnswers: { 1: 'still' } });
    expect(await historyOf(context)).toEqual(['Ash 1-20', 'Bo 20-']);
  });

  it('lasts from a log’s last switch to the next one here, if that came soon', async () => {
    await add(context, entryList([['Cy', 20]]));
    await add(context, switchLog([[16, 'Ash']]));
    expect(await historyOf(context)).toEqual(['Ash 16-20', 'Cy 20-']);
  });

  it('is no second primary beside one that runs here', async () => {
    await add(context, entryList([['Ash', 5]]));
    await add(
      context,
      switchLog([
        [2, 'Bo'],
        [5, 'Bo', 'Ash'],
      ]),
    );
    expect(await historyOf(context)).toEqual(['+Bo 2-', 'Ash 5-']);
  });

  it('gets the rest of its time once a later file knows its end', async () => {
    await add(context, entryList([['Ash', 0]], { format: 'prism' }));
    await add(context, entryList([['Bo', 2]], { at: 4 }));
    await add(context, entryList([['Bo', 2, 50]], { at: 60 }));
    expect(await historyOf(context)).toEqual(['Ash 0-', '+Bo 2-4', '+Bo 4-50']);
  });
});

it('ends fronts that were never closed where the next one began', async () => {
  await add(
    context,
    await readContent(readFileSync('fixtures/imports/cases/never-closed.json')),
    AS_PRESELECTED,
  );
  const { frontEntries, nameOf } = await stored(context);
  const january = frontEntries.filter(({ startAt }) => startAt < '2025');
  const ends = Object.fromEntries(
    january.map(({ memberId, endAt }) => [nameOf(memberId), at(endAt)]),
  );
  for (let day = 0; day < 9; day++)
    expect(ends[`M${day}`]).toBe(at('2024-01-02T09:00:00Z') + day * DAY);
  expect(frontEntries.every(({ isPrimary }) => isPrimary)).toBe(true);
  expect(ends.M9).toBe(at('2026-11-10T08:00:00Z'));
});
