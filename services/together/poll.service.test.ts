import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';

import { deletePoll, getPoll, listPolls, savePoll, setPollClosed } from './poll.service';
import { castVote, commentOnVote } from './vote.service';
import { pollOptions } from '../database/schema';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

let context, ash, bo, id, soup, rice;
const fresh = (labels) => [...labels].map((label) => ({ id: null, label }));
const ask = (labels, question = 'Dinner?') =>
  savePoll(context, null, { question, options: fresh(labels) });
const votes = async () => (await getPoll(context, id)).votes;

beforeEach(async () => {
  context = await createTestContext();
  ash = await addMember(context, 'Ash');
  bo = await addMember(context, 'Bo');
  id = await ask(['Soup', 'Rice']);
  [soup, rice] = (await getPoll(context, id)).options.map((option) => option.id);
});

test('needs a question and 2 to 10 options with words', async () => {
  await ask('0123456789');
  await expect(ask('a')).rejects.toThrow('polls.errors.optionCount');
  await expect(ask('0123456789a')).rejects.toThrow('polls.errors.optionCount');
  await expect(ask('a ')).rejects.toThrow('common.errors.required');
  await expect(ask('ab', ' ')).rejects.toThrow('common.errors.required');
  expect((await listPolls(context, null, null)).items).toHaveLength(2);
});

test('each member has one vote, which can be changed or taken back until it closes', async () => {
  await castVote(context, id, ash, soup);
  await castVote(context, id, ash, rice);
  await castVote(context, id, bo, soup);
  await castVote(context, id, bo, null);
  expect(await votes()).toEqual([{ memberId: ash, optionId: rice, comment: null }]);

  await setPollClosed(context, id, true);
  await expect(castVote(context, id, bo, soup)).rejects.toThrow('polls.errors.closed');
  await expect(castVote(context, id, ash, null)).rejects.toThrow('polls.errors.closed');
  await setPollClosed(context, id, false);
  await castVote(context, id, bo, soup);
  expect(await votes()).toHaveLength(2);
});

test('refuses a custom front and another poll’s option, keeping the earlier vote', async () => {
  const asleep = await addMember(context, 'Asleep', { isCustomFront: true });
  const [foreign] = (await getPoll(context, await ask('ab'))).options;
  await castVote(context, id, ash, soup);
  await expect(castVote(context, id, asleep, soup)).rejects.toThrow('polls.errors.customFront');
  await expect(castVote(context, id, ash, foreign.id)).rejects.toThrow('common.errors.notFound');
  expect(await votes()).toEqual([{ memberId: ash, optionId: soup, comment: null }]);
});

test('an edit keeps the votes of the options that stay', async () => {
  await castVote(context, id, ash, soup);
  await castVote(context, id, bo, rice);
  const options = [...fresh(['Toast']), { id: rice, label: 'Fried rice' }];
  await savePoll(context, id, { question: 'Lunch?', options });
  expect(await getPoll(context, id)).toMatchObject({
    question: 'Lunch?',
    options: [{ label: 'Toast' }, { id: rice, label: 'Fried rice' }],
    votes: [{ memberId: bo, optionId: rice, comment: null }],
  });
});

test('an imported poll of any size stays editable, but cannot grow', async () => {
  const extra = [...'abcdefghijkl'].map((label, index) => ({ id: label, label, order: index + 2 }));
  await context.db.write(({ orm }) =>
    orm.insert(pollOptions).values(extra.map((option) => ({ ...option, pollId: id }))),
  );
  const { options } = await getPoll(context, id);
  await savePoll(context, id, { question: 'Many?', options });
  expect((await getPoll(context, id)).options).toEqual(options);
  await expect(
    savePoll(context, id, { question: 'More?', options: [...options, ...fresh('z')] }),
  ).rejects.toThrow('polls.errors.optionCount');

  await context.db.write(({ orm }) => orm.delete(pollOptions));
  await savePoll(context, id, { question: 'None?', options: [] });
  expect(await getPoll(context, id)).toMatchObject({ question: 'None?', options: [] });
});

test('pages open polls before closed ones, the newest first', async () => {
  await castVote(context, id, ash, soup);
  const closed = [];
  for (let index = 0; index < 45; index++) {
    closed.unshift(await ask('ab'));
    await setPollClosed(context, closed[0], true);
  }
  const listed = (await allPages(listPolls, context)).flat();
  expect(listed.map((poll) => poll.id)).toEqual([id, ...closed]);
  expect(listed[0]).toMatchObject({ voteCount: 1, closed: false });
});

test('deleting leaves no option, vote or draft', async () => {
  await castVote(context, id, ash, soup);
  await saveDrafts(context, { [`poll:${id}`]: { question: 'Q' } });
  await deletePoll(context, id);
  const left =
    'SELECT 1 FROM polls UNION SELECT 1 FROM poll_options UNION SELECT 1 FROM poll_votes';
  expect(await context.db.read(({ rows }) => rows(left))).toEqual([]);
  expect(await getDrafts(context)).toEqual({});
});

test('a closed poll keeps its options, while its question and description can change', async () => {
  await setPollClosed(context, id, true);
  const { options } = await getPoll(context, id);
  const reworded = [options[0], { id: rice, label: 'Cake' }];
  await expect(savePoll(context, id, { question: 'Dinner?', options: reworded })).rejects.toThrow(
    'polls.errors.closedOptions',
  );
  await savePoll(context, id, { question: 'Supper?', description: ' Friday ', options });
  expect(await getPoll(context, id)).toMatchObject({ description: 'Friday', options });
});

test('refuses two options that read the same, unless they were imported so', async () => {
  await expect(ask(['Soup', ' soup'])).rejects.toThrow('polls.errors.twinOption');
  await context.db.write(({ orm }) => orm.update(pollOptions).set({ label: 'Soup' }));
  const { options } = await getPoll(context, id);
  await savePoll(context, id, { question: 'Twins?', options });
  await expect(
    savePoll(context, id, { question: 'More?', options: [...fresh(['SOUP']), ...options] }),
  ).rejects.toThrow('polls.errors.twinOption');
});

test('a comment moves with its vote, which a voter turned custom front can take back', async () => {
  await expect(commentOnVote(context, id, ash, 'Hm')).rejects.toThrow('common.errors.notFound');
  await castVote(context, id, ash, soup);
  await commentOnVote(context, id, ash, ' No onions ');
  await castVote(context, id, ash, rice);
  expect(await votes()).toEqual([{ memberId: ash, optionId: rice, comment: 'No onions' }]);
  await context.db.write(({ rows }) => rows('UPDATE members SET is_custom_front = true'));
  await castVote(context, id, ash, null);
  expect(await votes()).toEqual([]);
});
