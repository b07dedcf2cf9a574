import { findingCounts, readContent } from '@/testing/import-files';

const readOne = async (tupper) => (await readContent({ tuppers: [tupper] })).members[0];

it('reads every pair of brackets, and an odd last one as a prefix', async () => {
  const { proxyTags } = await readOne({ brackets: ['a: ', '', '', '', '{', '}', 'z>'] });
  expect(proxyTags).toEqual(['a: text', '{text}', 'z>text']);
});

it('takes the year 0000 as unknown', async () => {
  const time = '0000-09-23T00:00:00.000Z';
  expect(await readOne({ birthday: time, created_at: time })).toMatchObject({
    birthday: '09-23',
    createdAt: null,
  });
});

it('counts pictures, but not the stock one, and says how little the file holds', async () => {
  const data = await readContent({
    tuppers: [
      { id: 1, avatar_url: 'https://i.imgur.com/ZpijZpg.png' },
      { id: 2, avatar_url: 'https://example.com/a.png', avatar: 'abc', banner: 'def' },
      'junk',
    ],
    groups: [{ id: 1, name: 'Desk', tag: '🌿', avatar: 'ghi' }],
  });
  expect(findingCounts(data)).toEqual({
    unreadable: 1,
    linkedImages: 1,
    banners: 2,
    groupTags: 1,
    tupperboxHoldsLittle: 1,
  });
});

it('wins over PluralKit when a file has the keys of both', async () => {
  expect((await readContent({ members: [], switches: [], tuppers: [] })).format).toBe('tupperbox');
});
