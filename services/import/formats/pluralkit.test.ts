import { findingCounts, readContent } from '@/testing/import-files';

const read = (parts) => readContent({ id: 'abcde', members: [], switches: [], ...parts });

it('lists switches oldest first, so that the first of two in a millisecond wins', async () => {
  const { switches } = await read({
    switches: [
      { timestamp: '2024-01-01T00:00:01.123987Z', members: ['later'] },
      { timestamp: '2024-01-01T00:00:01.123001', members: ['first'] },
      { timestamp: '2024-01-01T00:00:00.5Z', members: [] },
    ],
    timezone: 'Asia/Tokyo',
  });
  const start = Date.UTC(2024, 0, 1);
  expect(switches).toEqual([
    { at: start + 500, members: [] },
    { at: start + 1123, members: ['first'] },
    { at: start + 1123, members: ['later'] },
  ]);
});

it('uses the old prefix and suffix only where there are no proxy tags', async () => {
  const { members } = await read({
    members: [
      { id: 'aaaaa', prefix: '{', suffix: '}', proxy_tags: null },
      { id: 'bbbbb', prefix: '{', suffix: '}', proxy_tags: [] },
      { id: 'ccccc', proxy_tags: [{ prefix: null, suffix: '' }, { suffix: '-c' }] },
    ],
  });
  expect(members.map(({ proxyTags }) => proxyTags)).toEqual([['{text}'], [], ['text-c']]);
});

it('looks members up by id, then by uuid', async () => {
  const { groups } = await read({
    members: [
      { id: 'aaaaa', uuid: 'uuid-a' },
      { id: 'bbbbb', uuid: 'aaaaa' },
    ],
    groups: [{ id: 'ggggg', members: ['uuid-a', 'aaaaa', 'bbbbb', 'gone'] }],
  });
  expect(groups[0].members).toEqual(['aaaaa', 'aaaaa', 'bbbbb', 'gone']);
});

it('trusts ids to last only when the system has one', async () => {
  expect(await read({ version: 9 })).toMatchObject({ ids: 'lasting', systemId: 'abcde' });
  expect(await read({ id: '' })).toMatchObject({ ids: 'file-only', systemId: null });
});

it('reports pictures, and takes no secret or privacy setting', async () => {
  const data = await read({
    name: 'Us',
    webhook_url: 'https://example.com/secret',
    members: [
      { id: 'aaaaa', avatar_url: 'a', banner: 'b', privacy: { visibility: 'private' } },
      { id: 'bbbbb', avatar_url: '' },
    ],
    groups: [{ id: 'ggggg', display_name: 'G', icon: 'c' }],
  });
  expect(findingCounts(data)).toEqual({
    linkedImages: 1,
    banners: 2,
    groupNames: 1,
  });
  expect(data.members[0].archived).toBeUndefined();
  expect(JSON.stringify(data)).not.toContain('secret');
});
