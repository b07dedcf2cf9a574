import { createTestContext } from '@/testing/context';
import { sampleBytes } from '@/testing/import-files';
import { exported, importContent, inPlainTerms } from '@/testing/import-samples';

async function imported(name) {
  const context = await createTestContext();
  const { findings } = await importContent(context, sampleBytes(`cases/${name}.json`));
  const everything = await exported(context);
  return { ...everything, ...inPlainTerms(everything), findings };
}

it('reads Prism’s PluralPort file as it reads Prism’s own', async () => {
  const { members, chatMessages, findings } = await imported('prism-pluralport');
  expect(members.map(({ name }) => name).sort()).toEqual(['Ash', 'Bo']);
  expect(members.find(({ name }) => name === 'Ash').customFields).toEqual([
    ['Sibling', 'Bo'],
    ['Energy', '5/7'],
    ['Arrived', '2019'],
  ]);
  expect(chatMessages).toMatchObject([{ body: '@Bo kettle is on' }]);
  expect(findings).toMatchObject([{ reason: 'formatFindings.left.systemMessages', count: 1 }]);
});

it('keeps every author of a PluralPort file, and the note of an event that a period covers', async () => {
  const { members, fronts, journalEntries } = await imported('pluralport-losses');
  expect(members.find(({ name }) => name === 'Bo').customFields).toEqual([['Birthday', '03-14']]);
  expect(fronts.map(({ notes }) => notes)).toEqual(['Bo: quiet morning', 'came out for lunch']);
  expect(journalEntries).toMatchObject([{ body: 'paint the fence\n\nAlso written by: Bo' }]);
});

it('finds the author and date of a Simply Plural message whose keys were renamed', async () => {
  const context = await createTestContext();
  await importContent(context, sampleBytes('cases/sp-chat-sender.json'));
  const { members, chatMessages } = await exported(context);
  expect(chatMessages).toMatchObject([
    { memberId: members[0].id, createdAt: '2023-11-14T22:13:20.000Z' },
  ]);
});

it('reads a Simply Plural file whose collections are keyed by id', async () => {
  const { members, fronts } = await imported('sp-keyed');
  expect([members.length, fronts.length]).toEqual([1, 3]);
});
