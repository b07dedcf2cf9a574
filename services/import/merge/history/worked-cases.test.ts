import { createTestContext } from '@/testing/context';
import { add } from '@/testing/import-sources';
import {
  entryList,
  historyOf,
  listed,
  previewOf,
  switchLog,
  TAKE_ALL,
} from '@/testing/merge-files';

const SECOND = 1 / 3600;
const MINUTE = 1 / 60;
const fromPluralKit = switchLog([
  [8, 'Ash'],
  [12, 'Bo'],
]);

const CASES = {
  'each switch four minutes later in another app': {
    here: entryList([
      ['Ash', 8, 12],
      ['Bo', 12, 14],
    ]),
    file: switchLog([[8 + 4 * MINUTE, 'Ash'], [12 + 4 * MINUTE, 'Bo'], [14 + 4 * MINUTE]]),
    unanswered: ['Ash 8-12', 'Bo 12-14'],
  },
  'a mis-tap of 18 seconds before a long front': {
    here: entryList([['Ash', 8, 8 + 18 * SECOND]]),
    file: switchLog([[8 + 36 * SECOND, 'Ash'], [18]]),
    unanswered: ['Ash 8-8.005', 'Ash 8.01-18'],
  },
  'a longer front in another app': {
    here: entryList([['Ash', 8, 9]]),
    file: switchLog([[8, 'Ash'], [20]]),
    unanswered: ['Ash 8-9', 'Ash 9-20'],
  },
  'a front left running in the app that they left': {
    here: entryList([['Ash', 1]]),
    file: switchLog([
      [10, 'Bo'],
      [20, 'Cy'],
    ]),
    isAsked: true,
    unanswered: ['Ash 1-', '+Bo 10-20'],
    allTaken: ['Ash 1-10', 'Bo 10-20', 'Cy 20-'],
  },
  'a switch that was edited': {
    here: fromPluralKit,
    file: switchLog([
      [8, 'Ash'],
      [12, 'Cy'],
      [14, 'Ash'],
    ]),
    isAsked: true,
    differences: ['removed Bo record'],
    unanswered: ['Ash 8-12', 'Bo 12-', '+Cy 12-14'],
    allTaken: ['Ash 8-12', 'Cy 12-14', 'Ash 14-'],
  },
  'a switch that was moved': {
    here: fromPluralKit,
    file: switchLog([[8, 'Ash'], [10, 'Bo'], [14]]),
    isAsked: true,
    differences: ['change Ash times'],
    unanswered: ['Ash 8-12', '+Bo 10-12', 'Bo 12-'],
    allTaken: ['Ash 8-10', 'Bo 10-14'],
  },
  'the last switch deleted': {
    here: fromPluralKit,
    file: switchLog([[8, 'Ash']]),
    differences: ['change Ash times', 'removed Bo record'],
    unanswered: ['Ash 8-12', 'Bo 12-'],
    allTaken: ['Ash 8-'],
  },
  'an end that was guessed': {
    here: entryList([['Bo', 2]], { at: 4 }),
    hereChoices: { running: 'end' },
    file: entryList([['Bo', 2, 20]], { at: 24 }),
    unanswered: ['Bo 2-4', 'Bo 4-20'],
    allTaken: ['Bo 2-20'],
  },
  'a co-front who joined a front that both sides have': {
    here: entryList([['Ash', 8]]),
    file: switchLog([
      [8, 'Ash'],
      [9, 'Ash', 'Bo'],
    ]),
    unanswered: ['Ash 8-', '+Bo 9-'],
  },
  'someone else in the middle of a front that is running on both sides': {
    here: entryList([['Ash', 8]]),
    file: switchLog([
      [8, 'Ash'],
      [10, 'Bo'],
      [12, 'Ash'],
    ]),
    isAsked: true,
    unanswered: ['Ash 8-', '+Bo 10-12'],
    allTaken: ['Ash 8-10', 'Bo 10-12', 'Ash 12-'],
  },
  'a front around two that are here': {
    here: entryList([
      ['Ash', 8, 9],
      ['Ash', 9 + 10 * MINUTE, 10],
    ]),
    file: switchLog([[6, 'Ash'], [12]]),
    unanswered: ['Ash 6-8', 'Ash 8-9', `Ash ${9 + 10 * MINUTE}-10`, 'Ash 10-12'],
  },
};

describe.each(Object.entries(CASES))('%s', (_, { here, hereChoices, file, ...expected }) => {
  let context;
  beforeEach(async () => {
    context = await createTestContext();
    await add(context, here, hereChoices);
  });

  it('with no answer', async () => {
    const preview = await previewOf(context, file);
    expect(preview.frontQuestion !== null).toBe(expected.isAsked ?? false);
    expect(listed(preview)).toEqual(expected.differences ?? []);
    await add(context, file);
    expect(await historyOf(context)).toEqual(expected.unanswered);

    expect(listed(await previewOf(context, file))).toEqual([]);
    expect((await add(context, file)).snapshotId).toBeNull();
  });

  it('with the file’s front and all differences', async () => {
    await add(context, file, TAKE_ALL);
    expect(await historyOf(context)).toEqual(expected.allTaken ?? expected.unanswered);
    expect((await previewOf(context, file)).frontQuestion).toBeNull();
    expect((await add(context, file, TAKE_ALL)).snapshotId).toBeNull();
  });

  it('with those answers given only on a second try', async () => {
    await add(context, file);
    await add(context, file, { ...TAKE_ALL, comparesAgain: true });
    expect(await historyOf(context)).toEqual(expected.allTaken ?? expected.unanswered);
  });
});
